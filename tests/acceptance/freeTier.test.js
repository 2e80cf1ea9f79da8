import { screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { createFreeContext, createYearlyContext, YEAR_END } from '../support/plans';
import { backgroundApp, press, renderApp, typeText } from '../support/renderApp';
import { logLessons } from '../support/testContext';

async function createFreeContextWithEntries(entryCount, options) {
  const context = await createFreeContext(options);
  const entryIds = await logLessons(context, Array(entryCount).fill({}));
  return { ...context, entryIds };
}

const countEntries = async ({ connection }) =>
  (await connection.getFirstAsync('SELECT count(*) AS entryCount FROM entries')).entryCount;

test('acceptance 5: the 15th lesson opens the Paywall and creates no entry', async () => {
  const context = await createFreeContextWithEntries(14);
  await renderApp(context);
  await fillNewLesson();

  await press('Save lesson');

  expect(screen.getByText(/You’ve used your 14 free lessons/)).toBeOnTheScreen();
  expect(await countEntries(context)).toBe(14);
});

test('acceptance 6: deleting 3 of 14 lessons frees none', async () => {
  const context = await createFreeContextWithEntries(14);
  for (const id of context.entryIds.slice(0, 3)) await context.services.entries.delete(id);
  await renderApp(context);
  await fillNewLesson();

  await press('Save lesson');

  expect(screen.getByRole('button', { name: 'Buy lifetime' })).toBeOnTheScreen();
  expect(await countEntries(context)).toBe(11);
});

test('the form counts the free lessons that remain', async () => {
  await renderApp(await createFreeContextWithEntries(3));

  await press('New lesson');

  expect(screen.getByText('11 of 14 free lessons left')).toBeOnTheScreen();
});

test('Home counts down after a save', async () => {
  await renderApp(await createFreeContextWithEntries(13));
  await fillNewLesson();

  await press('Save lesson');

  expect(screen.getByText('All 14 free lessons used')).toBeOnTheScreen();
});

test('Settings shows the plan', async () => {
  await renderApp(await createYearlyContext(), '/settings');

  expect(screen.getByRole('button', { name: 'Your plan, Yearly' })).toBeOnTheScreen();
});

describe('a lesson for two students at 13 entries', () => {
  async function saveLessonForTwo() {
    const context = await createFreeContextWithEntries(13, { studentNames: ['Ada', 'Ben'] });
    await renderApp(context);
    await fillNewLesson();
    await press('Ben', 'checkbox');
    await typeText('Notes', 'Fractions');
    await press('Save for 2 students');
    return context;
  }

  test('saves neither entry and says why', async () => {
    const context = await saveLessonForTwo();

    expect(screen.getByText(/You have 1 free lesson left, and this needs more/)).toBeOnTheScreen();
    expect(await countEntries(context)).toBe(13);
  });

  test('is still on the form after a purchase', async () => {
    await saveLessonForTwo();

    await press('Buy lifetime');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fractions');
  });

  test('saves both entries after a purchase', async () => {
    const context = await saveLessonForTwo();
    await press('Buy lifetime');

    await press('Save for 2 students');

    expect(await countEntries(context)).toBe(15);
  });
});

describe('a yearly plan that expired with 20 entries', () => {
  async function createExpiredContext() {
    const context = await createYearlyContext();
    const entryIds = await logLessons(context, Array(20).fill({ notes: 'Fractions' }));
    context.device.clock.setNow(YEAR_END);
    return { ...context, entryId: entryIds[0] };
  }

  test('still shows a lesson', async () => {
    const context = await createExpiredContext();

    await renderApp(context, `/entries/${context.entryId}`);

    expect(screen.getByText('Fractions')).toBeOnTheScreen();
  });

  test('still saves an edit', async () => {
    const context = await createExpiredContext();
    await renderApp(context, `/entries/${context.entryId}`);
    await press('Edit');
    await typeText('Notes', 'Decimals');

    await press('Save changes');

    expect(await context.services.entries.get(context.entryId)).toMatchObject({
      notes: 'Decimals',
    });
  });

  test('sends a new lesson to the Paywall', async () => {
    const context = await createExpiredContext();
    await renderApp(context);
    await fillNewLesson();

    await press('Save lesson');

    expect(screen).toHavePathname('/paywall');
    expect(await countEntries(context)).toBe(20);
  });

  test('is paid again on resume after a renewal', async () => {
    const context = await createExpiredContext();
    await renderApp(context, '/settings');
    context.device.billing.setEntitlement({ plan: 'yearly', expiresAt: 2 * YEAR_END });

    await backgroundApp(context, 1000);

    expect(screen.getByRole('button', { name: 'Your plan, Yearly' })).toBeOnTheScreen();
  });
});
