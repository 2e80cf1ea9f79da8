import { screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { press, renderApp, typeText } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

async function createFreeContext(entryCount, options) {
  const context = await createTestContext({ settings: { entitlement: 'free' }, ...options });
  const entryIds = await logLessons(context, Array(entryCount).fill({}));
  return { ...context, entryIds };
}

const countEntries = async ({ connection }) =>
  (await connection.getFirstAsync('SELECT count(*) AS entryCount FROM entries')).entryCount;

test('acceptance 5: the 15th lesson opens the Paywall and creates no entry', async () => {
  const context = await createFreeContext(14);
  await renderApp(context);
  await fillNewLesson();

  await press('Save lesson');

  expect(screen.getByText(/You’ve used your 14 free lessons/)).toBeOnTheScreen();
  expect(await countEntries(context)).toBe(14);
});

test('acceptance 6: deleting 3 of 14 lessons frees none', async () => {
  const context = await createFreeContext(14);
  for (const id of context.entryIds.slice(0, 3)) await context.services.entries.delete(id);
  await renderApp(context);
  await fillNewLesson();

  await press('Save lesson');

  expect(screen.getByRole('button', { name: 'Buy lifetime' })).toBeOnTheScreen();
  expect(await countEntries(context)).toBe(11);
});

test('the form counts the free lessons that remain', async () => {
  await renderApp(await createFreeContext(3));

  await press('New lesson');

  expect(screen.getByText('11 of 14 free lessons left')).toBeOnTheScreen();
});

describe('a lesson for two students at 13 entries', () => {
  async function saveLessonForTwo() {
    const context = await createFreeContext(13, { studentNames: ['Ada', 'Ben'] });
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
