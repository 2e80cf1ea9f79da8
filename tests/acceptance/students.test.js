import { screen } from '@testing-library/react-native';

import { createDraftPhoto } from '../support/photos';
import { press, renderApp, toggleSwitch, typeText } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

const TWO_STUDENTS = { studentNames: ['Ada', 'Ben'] };

async function openAda(context) {
  await renderApp(context, '/students');
  await press(/^Ada,/);
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

test('lists an added student with the target for the grade', async () => {
  await renderApp(await createTestContext({ target: { stateCode: 'NY' } }), '/students');
  await press('Add student');
  await typeText('Student’s name', ' Ben ');
  await press(/^Grade in 2026–27/);
  await press('Grade 3', 'radio');

  await press('Save student');

  expect(getRow('Ben, Grade 3 · 180 days and 900 hours')).toBeOnTheScreen();
});

test('lists a renamed student under the new name', async () => {
  await openAda(await createTestContext());
  await typeText('Student’s name', 'Adaline');

  await press('Save student');

  expect(getRow(/^Adaline,/)).toBeOnTheScreen();
});

test('refuses a sibling’s name and keeps the text', async () => {
  await openAda(await createTestContext(TWO_STUDENTS));
  await typeText('Student’s name', 'ben');

  await press('Save student');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a student named Ben.');
  expect(screen.getByLabelText('Student’s name')).toHaveDisplayValue('ben');
});

test('an own target changes one student only', async () => {
  await openAda(await createTestContext(TWO_STUDENTS));
  await toggleSwitch('Own target for this student', true);
  await typeText('Hours', '500');

  await press('Save student');

  expect(getRow('Ada, 180 days and 500 hours · Own target')).toBeOnTheScreen();
  expect(getRow('Ben, 180 days and 900 hours')).toBeOnTheScreen();
});

test('turning the own target off returns to the year’s numbers', async () => {
  const context = await createTestContext();
  await context.services.students.update({ ...context.student, hours: 500 });
  await openAda(context);
  await toggleSwitch('Own target for this student', false);

  await press('Save student');

  expect(getRow('Ada, 180 days and 900 hours')).toBeOnTheScreen();
});

test('sets a grade for the chosen year only', async () => {
  const context = await createTestContext({ grade: 5 });
  await context.services.schoolYears.create({ startDate: '2025-07-01', endDate: '2026-06-30' });
  await renderApp(context, '/students');
  await press('2025–26', 'radio');
  await press(/^Ada,/);
  await press(/^Grade in 2025–26/);
  await press('Grade 4', 'radio');

  await press('Save student');

  expect(getRow(/^Ada, Grade 4/)).toBeOnTheScreen();
  await press('2026–27', 'radio');
  expect(getRow(/^Ada, Grade 5/)).toBeOnTheScreen();
});

test('asks before discarding a changed name', async () => {
  await openAda(await createTestContext());
  await typeText('Student’s name', 'Adaline');

  await press('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('lists an archived student under Archived', async () => {
  await openAda(await createTestContext(TWO_STUDENTS));

  await press(/^Archive student/);
  await press('Back');

  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});

test('restores an archived student', async () => {
  const context = await createTestContext(TWO_STUDENTS);
  await context.services.students.setArchived({ id: context.student.id, archived: true });
  await openAda(context);

  await press(/^Restore student/);

  expect(await context.services.students.list()).toMatchObject([{ archived: false }, {}]);
});

test('deletes a student after stating the lesson and photo counts', async () => {
  const context = await createTestContext(TWO_STUDENTS);
  await logLessons(context, [
    { photos: [await createDraftPhoto(context)] },
    { date: '2024-03-01' },
  ]);
  await openAda(context);
  await press('Delete student');
  expect(screen.getByText(/This deletes 2 lessons, 1 photo and/)).toBeOnTheScreen();

  await press('Delete student and 2 lessons');

  expect(screen).toHavePathname('/students');
  expect(screen.queryByRole('button', { name: /^Ada,/ })).not.toBeOnTheScreen();
});

test('explains why the last active student cannot be archived or deleted', async () => {
  await openAda(await createTestContext());

  expect(screen.getByText(/add or restore another student first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete student' })).not.toBeOnTheScreen();
});

test('a link to an unknown student opens the list', async () => {
  await renderApp(await createTestContext(), '/students/unknown');

  expect(screen).toHavePathname('/students');
});
