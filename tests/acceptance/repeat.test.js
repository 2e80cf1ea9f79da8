import { fireEvent, screen } from '@testing-library/react-native';

import { saveAbsences } from '../../src/db/absenceRepository';
import { failNextStatement, silenceWarnings } from '../support/failures';
import { pickDate, press, relaunchApp, renderApp, settleApp } from '../support/renderApp';
import { createTestContext, logLessons, TODAY } from '../support/testContext';

const YESTERDAY = '2027-01-20';
const REPEAT_URL = `/repeat?sourceDate=${YESTERDAY}`;

/** Returns a family in which each student had one hour of each subject yesterday. */
async function createFamily({ subjectNames = ['Math', 'Art'], ...options } = {}) {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'], ...options });
  const studentIds = context.students.map(({ id }) => id);
  await logLessons(
    context,
    subjectNames.map((name) => ({
      studentIds,
      subjectId: context.subjects[name].id,
      date: YESTERDAY,
    })),
  );
  return context;
}

async function listLessons({ services }, date = TODAY) {
  const entries = await services.entries.list({ startDate: date, endDate: date });
  return entries.map(({ student, subject }) => `${student.name} ${subject.name}`);
}

test('tap count: yesterday’s 24 lessons are repeated today in 2 presses', async () => {
  const context = await createFamily({
    studentNames: ['Ada', 'Ben', 'Cora', 'Dev'],
    subjectNames: ['Math', 'Reading', 'Writing', 'Science', 'History', 'Art'],
  });
  await renderApp(context);
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();

  await press('Repeat yesterday');
  await press('Save 24 lessons');

  expect(await listLessons(context)).toHaveLength(24);
  expect(await listLessons(context)).toEqual(await listLessons(context, YESTERDAY));
});

test('follows the student in the switcher', async () => {
  const context = await createFamily();
  await renderApp(context);
  await press('Ben', 'radio');
  await press('Repeat yesterday');

  await press('Save 2 lessons');

  expect(await listLessons(context)).toEqual(['Ben Math', 'Ben Art']);
});

test('repeating a day twice doubles nothing by default', async () => {
  const context = await createFamily();
  await renderApp(context, REPEAT_URL);
  await press('Save 4 lessons');

  await relaunchApp(context, REPEAT_URL);

  expect(screen.getAllByRole('checkbox', { name: /Already logged/, checked: false })).toHaveLength(
    4,
  );
  expect(screen.getByRole('button', { name: 'No lessons checked' })).toBeDisabled();
});

test('copies an already logged lesson that the parent checks', async () => {
  const context = await createFamily({ studentNames: ['Ada'], subjectNames: ['Math'] });
  await logLessons(context, [{}]);
  await renderApp(context, REPEAT_URL);

  await press('Math, Ada, 1 hour, Already logged', 'checkbox');
  await press('Save 1 lesson');

  expect(await listLessons(context)).toEqual(['Ada Math', 'Ada Math']);
});

test('leaves out a whole student with one press', async () => {
  const context = await createFamily();
  await renderApp(context, REPEAT_URL);

  await press(/^Ada, 2 of 2 lessons/, 'checkbox');
  await press('Save 2 lessons');

  expect(await listLessons(context)).toEqual(['Ben Math', 'Ben Art']);
});

test('including a student again skips what is already logged', async () => {
  const context = await createFamily({ studentNames: ['Ada'] });
  await logLessons(context, [{}]);
  await renderApp(context, REPEAT_URL);
  await press(/^Ada, 1 of 2 lessons/, 'checkbox');

  await press(/^Ada, 0 of 2 lessons/, 'checkbox');
  await press('Save 1 lesson');

  expect(await listLessons(context)).toEqual(['Ada Math', 'Ada Art']);
});

test('leaves out a student who is off on the new date and says so', async () => {
  const context = await createFamily();
  const absence = { studentId: context.students[1].id, date: TODAY, reason: 'sick' };
  await context.database.transact((connection) => saveAbsences(connection, [absence]));

  await renderApp(context, REPEAT_URL);

  expect(screen.getByText('Ben is off on Jan 21, so their lessons are left out.')).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: /Ben/ })).toBeNull();
});

test('leaves out an archived student and says so', async () => {
  const context = await createFamily({ studentNames: ['Ada', 'Ben', 'Cora'] });
  await context.services.students.setArchived({ id: context.students[1].id, archived: true });

  await renderApp(context, REPEAT_URL);

  expect(screen.getByText('Ben is archived, so their lessons are left out.')).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: /Ben/ })).toBeNull();
});

test('saves once on a double tap, with one haptic', async () => {
  const context = await createFamily();
  const notifySuccess = jest.spyOn(context.device.haptics, 'notifySuccess');
  await renderApp(context, REPEAT_URL);
  const button = screen.getByRole('button', { name: 'Save 4 lessons' });

  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();

  expect(await listLessons(context)).toHaveLength(4);
  expect(notifySuccess).toHaveBeenCalledTimes(1);
});

test('shows a failed save and keeps the checklist', async () => {
  const context = await createFamily();
  await renderApp(context, REPEAT_URL);
  silenceWarnings();
  failNextStatement(context, 'UPDATE settings');

  await press('Save 4 lessons');

  expect(screen.getByText('The lessons weren’t saved')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save 4 lessons' })).toBeEnabled();
  expect(await listLessons(context)).toEqual([]);
});

test('says that a day has nothing to repeat', async () => {
  await renderApp(await createFamily(), '/repeat?sourceDate=2027-01-03');

  expect(screen.getByText('Nothing to repeat')).toBeVisible();
});

test('copies from yesterday when sourceDate is not a date', async () => {
  await renderApp(await createFamily(), '/repeat?sourceDate=2027-13-45');

  expect(screen.getByRole('button', { name: 'Copy from, Yesterday' })).toBeVisible();
});

describe('the new date', () => {
  async function chooseDate(date) {
    const context = await createFamily();
    await renderApp(context, REPEAT_URL);
    await pickDate('Other date', date);
    return context;
  }

  test('cannot be in the future', async () => {
    await chooseDate('2027-01-22');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be in the future/);
    expect(screen.getByRole('button', { name: 'Save 4 lessons' })).toBeDisabled();
  });

  test('outside every school year leads to an offer to add that year', async () => {
    const context = await chooseDate('2026-06-30');

    await press('Save 4 lessons');

    expect(await listLessons(context, '2026-06-30')).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Add 2025–26' })).toBeOnTheScreen();
  });
});

describe('with two free lessons left', () => {
  async function saveThreeLessons() {
    const context = await createFamily({ settings: { lifetimeEntryCount: 8 } });
    await renderApp(context, REPEAT_URL);
    await press('Art, Ben, 1 hour', 'checkbox');
    await press('Save 3 lessons');
    return context;
  }

  test('a repeat that would pass the free limit writes nothing and opens the Paywall', async () => {
    const context = await saveThreeLessons();

    expect(screen).toHavePathname('/paywall');
    expect(await listLessons(context)).toEqual([]);
  });

  test('the checklist is intact after a purchase', async () => {
    const context = await saveThreeLessons();

    await press('Buy lifetime');
    await press('Save 3 lessons');

    expect(await listLessons(context)).toEqual(['Ada Math', 'Ben Math', 'Ada Art']);
  });
});
