import { fireEvent, screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { failNextStatement, silenceWarnings } from '../support/failures';
import {
  backgroundApp,
  pickDate,
  press,
  relaunchApp,
  renderApp,
  settleApp,
  toggleSwitch,
  typeText,
} from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function openFilledForm(contextOptions) {
  const context = await createTestContext(contextOptions);
  await renderApp(context);
  await fillNewLesson();
  return context;
}

const listEntries = (context) => context.services.entries.list({});

describe('saving', () => {
  test('dates a lesson logged at 21:00 on June 30 in Chicago June 30', async () => {
    const context = await openFilledForm({ now: '2027-06-30T21:00:00-05:00' });

    await press('Save lesson');

    expect(await listEntries(context)).toMatchObject([{ date: '2027-06-30' }]);
  });

  test('dates a lesson with the new day after a resume past midnight', async () => {
    const context = await createTestContext({ now: '2027-01-21T23:59:30' });
    await renderApp(context);
    await backgroundApp(context, 45_000);

    await fillNewLesson();
    await press('Save lesson');

    expect(await listEntries(context)).toMatchObject([{ date: '2027-01-22' }]);
  });

  test('gives haptic feedback', async () => {
    const context = await openFilledForm();
    const hapticsSpy = jest.spyOn(context.device.haptics, 'notifySuccess');

    await press('Save lesson');

    expect(hapticsSpy).toHaveBeenCalledTimes(1);
  });

  test('writes once on a double tap', async () => {
    const context = await openFilledForm();
    const saveButton = screen.getByRole('button', { name: 'Save lesson' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await listEntries(context)).toHaveLength(1);
  });

  test('leaves no partial lesson and keeps the form when the write fails midway', async () => {
    silenceWarnings();
    const context = await openFilledForm({ studentNames: ['Ada', 'Ben'] });
    await press('Ada', 'checkbox');
    await press('Ben', 'checkbox');
    await typeText('Notes', 'Fractions');
    failNextStatement(context, 'UPDATE settings');

    await press('Save for 2 students');

    expect(await listEntries(context)).toEqual([]);
    expect(screen.getByText('The lesson wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fractions');
  });

  test('"Save and add another" keeps the students and the date and clears the rest', async () => {
    const context = await openFilledForm();
    await press('Yesterday', 'radio');

    await press('Save and add another');

    expect(await listEntries(context)).toMatchObject([{ date: '2027-01-20' }]);
    expect(screen.getByRole('checkbox', { name: 'Ada' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Math' })).not.toBeChecked();
  });

  test('offers to add the school year of a lesson that falls in none', async () => {
    const context = await openFilledForm();
    await pickDate('Other date', '2026-05-04');
    await press('Save lesson');

    await press('Add 2025–26');

    expect(await context.services.schoolYears.list()).toMatchObject([
      { label: '2026–27', isActive: true },
      { startDate: '2025-07-01', endDate: '2026-06-30', isActive: false },
    ]);
  });
});

describe('bad input', () => {
  test.each([
    ['abc', 'Enter hours as a number, such as 1.5.'],
    ['13', 'A lesson is between 0.25 and 12 hours.'],
  ])('refuses %j hours at the field and keeps the text', async (text, expectedMessage) => {
    await openFilledForm();
    await typeText('Hours', text);

    await press('Save lesson');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue(text);
  });

  test('refuses a future date', async () => {
    const context = await openFilledForm();
    await pickDate('Other date', '2027-01-22');

    await press('Save lesson');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be in the future/);
    expect(await listEntries(context)).toEqual([]);
  });

  test('refuses overlong notes without cutting them', async () => {
    await openFilledForm();
    await typeText('Notes', 'a'.repeat(2003));

    await press('Save lesson');

    expect(screen.getByRole('alert')).toHaveTextContent('Notes hold 2,000 characters. Remove 3.');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(2003));
  });

  test('shows the rounded hours before saving', async () => {
    await openFilledForm();

    await typeText('Hours', '1,4');

    expect(screen.getByText('Saves as 1.5 h, the nearest quarter hour.')).toBeOnTheScreen();
  });
});

describe('"Away from home"', () => {
  test('is saved in Missouri', async () => {
    const context = await openFilledForm({ target: { stateCode: 'MO' } });
    await toggleSwitch('Away from home', true);

    await press('Save lesson');

    expect(await listEntries(context)).toMatchObject([{ isAwayFromHome: true }]);
  });

  test('is absent in another state', async () => {
    await openFilledForm({ target: { stateCode: 'CO' } });

    expect(screen.queryByLabelText('Away from home')).toBeNull();
  });
});

describe('the draft', () => {
  test('stays when closing is cancelled', async () => {
    await openFilledForm();
    await press('Close');

    await press('Keep editing');

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1');
  });

  test('is gone after a confirmed discard', async () => {
    await openFilledForm();
    await press('Close');

    await press('Discard');
    await press('New lesson');

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('');
  });

  test('reopens after the app is killed', async () => {
    const context = await openFilledForm();
    await typeText('Notes', 'Fractions');

    await relaunchApp(context);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fractions');
  });
});
