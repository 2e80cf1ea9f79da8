import { screen } from '@testing-library/react-native';

import { listLogRows } from '../support/log';
import { press, renderApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

/** Opens url for a family whose only lesson was Math away from home, yesterday. */
async function renderAwayLesson(stateCode, url) {
  const context = await createTestContext({ target: { stateCode } });
  await logLessons(context, [{ date: '2027-01-20', isAwayFromHome: true }]);
  await renderApp(context, url);
}

const getButton = (name) => screen.getByRole('button', { name });

describe('in Missouri a lesson away from home is marked', () => {
  test('in Log again', async () => {
    await renderAwayLesson('MO', '/');

    expect(getButton('Log again: Math, 1 hour, Ada, away from home')).toBeOnTheScreen();
  });

  test('in the recent lessons', async () => {
    await renderAwayLesson('MO', '/');

    expect(getButton('Math, Yesterday, away from home, 1 hour')).toBeOnTheScreen();
  });

  test('in Log', async () => {
    await renderAwayLesson('MO', '/log');

    expect(listLogRows()).toEqual(['Math, Ada, away from home, 1 hour']);
  });

  test('in the day’s sheet', async () => {
    await renderAwayLesson('MO', '/calendar');

    await press(/January 20/);

    expect(getButton('Math, away from home, 1 hour')).toBeOnTheScreen();
  });

  test('in Repeat a day', async () => {
    await renderAwayLesson('MO', '/repeat');

    expect(
      screen.getByRole('checkbox', { name: 'Math, Ada, 1 hour, Away from home' }),
    ).toBeChecked();
  });
});

test.each(['/', '/log', '/repeat'])('in Colorado %s marks no lesson as away', async (url) => {
  await renderAwayLesson('CO', url);

  expect(screen.getAllByText(/^Math/).length).toBeGreaterThan(0);
  expect(screen.queryByText(/Away/)).toBeNull();
});

test.each([
  ['Math', false, 'Counts as core hours at home'],
  ['Math', true, 'Counts as core hours'],
  ['Art', false, 'Not a core subject'],
])('Entry Detail of %s with isAwayFromHome %s says “%s”', async (name, isAwayFromHome, text) => {
  const context = await createTestContext({ target: { stateCode: 'MO' } });
  const subjectId = context.subjects[name].id;
  const [entryId] = await logLessons(context, [{ subjectId, isAwayFromHome }]);

  await renderApp(context, `/entries/${entryId}`);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
