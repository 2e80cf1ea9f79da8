import { screen, within } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { failNextStatement, silenceWarnings } from '../support/failures';
import { listLogRows } from '../support/log';
import { press, renderApp, typeText } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

/** Ada has Math and Ben has Art, both today. */
async function createFamily() {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  const ben = context.students[1];
  await logLessons(context, [
    { notes: 'Long division' },
    { studentIds: [ben.id], subjectId: context.subjects.Art.id, notes: 'Café sketch' },
  ]);
  return { ...context, ben };
}

async function chooseFilter(chipName, optionName) {
  await press(chipName);
  await press(optionName, 'radio');
}

async function search(text) {
  await press('Search');
  await typeText('Search notes', text);
}

test('groups lessons by date, latest first, each day in creation order with its total', async () => {
  const context = await createTestContext();
  const { Art, Music } = context.subjects;
  await logLessons(context, [
    { subjectId: Music.id, hours: 0.25 },
    { date: '2027-01-19', hours: 2 },
    { subjectId: Art.id, hours: 0.5 },
  ]);

  await renderApp(context, '/log');

  const texts = within(screen.getByLabelText('Lessons')).getAllByText(/\w/);
  expect(texts.map((text) => text.children.join(''))).toEqual([
    ...['Today', '0.75 h'],
    ...['Music', 'Ada', '0.25 h'],
    ...['Art', 'Ada', '0.5 h'],
    ...['Tuesday, Jan 19', '2 h'],
    ...['Math', 'Ada', '2 h'],
  ]);
});

test('says that a year has no lessons', async () => {
  await renderApp(await createTestContext(), '/log');

  expect(screen.getByText('No lessons in 2026–27')).toBeVisible();
});

test('shows a saved lesson at once', async () => {
  await renderApp(await createTestContext(), '/log');
  await fillNewLesson({ subject: 'Science', hours: '1.5' });

  await press('Save lesson');

  expect(listLogRows()).toEqual(['Science, Ada, 1.5 hours']);
});

test('filters by an archived student', async () => {
  const context = await createFamily();
  await context.services.students.setArchived({ id: context.ben.id, archived: true });
  await renderApp(context, '/log');

  await chooseFilter('Student, All students', 'Ben, Archived');

  expect(listLogRows()).toEqual(['Art, Ben · Café sketch, 1 hour']);
});

test('filters by a hidden subject', async () => {
  const context = await createFamily();
  await context.services.subjects.setHidden({ id: context.subjects.Math.id, hidden: true });
  await renderApp(context, '/log');

  await chooseFilter('Subject, All subjects', 'Math, Hidden');

  expect(listLogRows()).toEqual(['Math, Ada · Long division, 1 hour']);
});

test('starts a new lesson for the student in the filter', async () => {
  await renderApp(await createFamily(), '/log');
  await chooseFilter('Student, All students', 'Ada');

  await press('New lesson');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Ada');
});

test('shows the lessons of another school year', async () => {
  const context = await createFamily();
  await context.services.schoolYears.create({ startDate: '2025-07-01', endDate: '2026-06-30' });
  await logLessons(context, [{ date: '2026-06-30', notes: 'Last day' }]);
  await renderApp(context, '/log');

  await chooseFilter('School year, 2026–27', /^2025–26/);

  expect(listLogRows()).toEqual(['Math, Ada · Last day, 1 hour']);
});

test('searches the notes', async () => {
  await renderApp(await createFamily(), '/log');

  await search(' cafe ');

  expect(listLogRows()).toEqual(['Art, Ben · Café sketch, 1 hour']);
});

test('names the filters that match nothing', async () => {
  await renderApp(await createFamily(), '/log');
  await chooseFilter('Student, All students', 'Ada');

  await search('sketch');

  expect(screen.getByText('No lessons for Ada in 2026–27 mention “sketch”.')).toBeVisible();
});

test('shows every lesson again after Clear filters', async () => {
  await renderApp(await createFamily(), '/log');
  await chooseFilter('Student, All students', 'Ada');
  await search('sketch');

  await press('Clear filters');

  expect(listLogRows()).toHaveLength(2);
});

test('loads the lessons on Try again after a failed read', async () => {
  const context = await createFamily();
  silenceWarnings();
  await renderApp(context, '/log');
  failNextStatement(context, 'GLOB');
  await search('division');

  await press('Try again');

  expect(listLogRows()).toEqual(['Math, Ada · Long division, 1 hour']);
});

describe('No school year', () => {
  async function viewLessonOutsideYears() {
    const context = await createFamily();
    await logLessons(context, [{ date: '2026-06-30', notes: 'Before the year' }]);
    await renderApp(context, '/log');
    await chooseFilter('School year, 2026–27', /^No school year/);
  }

  test('is not offered while every lesson is in a year', async () => {
    await renderApp(await createFamily(), '/log');

    await press('School year, 2026–27');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^2026–27/);
  });

  test('lists only the lessons outside every year', async () => {
    await viewLessonOutsideYears();

    expect(listLogRows()).toEqual(['Math, Ada · Before the year, 1 hour']);
  });

  test('returns to the viewed year once its last lesson is deleted', async () => {
    await viewLessonOutsideYears();
    await press(/Before the year/);
    await press('Delete lesson');

    await press('Delete');

    expect(screen.getByRole('button', { name: 'School year, 2026–27' })).toBeVisible();
  });
});
