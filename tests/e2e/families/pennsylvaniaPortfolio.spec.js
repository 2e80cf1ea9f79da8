import { attachPhotos } from '../support/entryForm';
import { chooseState, enterStudent } from '../support/onboarding';
import { expect, openPreview, pickDate, pressButton, test } from '../support/preview';
import { downloadPages, joinText, openReportsWithNames, removeSpaces } from '../support/reports';

// Logged out of date order, as a parent does who catches up.
const LESSONS = [
  {
    date: '2027-01-12',
    subject: 'Science',
    hours: '1.5',
    notes: 'Pond water slides. Drew three organisms and labeled them.',
    photos: ['science.jpg', 'art.jpg'],
  },
  {
    date: '2026-09-15',
    subject: 'Math',
    hours: '0.75',
    notes: 'Long division, p. 42',
    photos: ['math.jpg'],
  },
  {
    date: '2026-11-03',
    subject: 'Art',
    hours: '2',
    notes: 'Watercolor skies',
    photos: ['art.jpg'],
  },
];

async function logLesson(page, { date, subject, hours, notes, photos }) {
  await pressButton(page, 'New lesson');
  await page.getByRole('radio', { name: subject }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill(hours);
  await pressButton(page, 'Other date');
  await pickDate(page, date);
  await page.getByLabel('Notes').fill(notes);
  await attachPhotos(page, photos);
  await pressButton(page, 'Save lesson');
}

test('a Pennsylvania family prints a portfolio with photos for its evaluator', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await enterStudent(page, 'Zoë Brandt');
  await chooseState(page, 'Pennsylvania');
  await pressButton(page, /’s grade/);
  await page.getByRole('radio', { name: 'Grade 5' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish setup');
  for (const lesson of LESSONS) await logLesson(page, lesson);

  await openReportsWithNames(page, 'Ruth Brandt', 'Laurel Ridge Homeschool');
  await pressButton(page, 'Unlock reports');
  await pressButton(page, 'Buy lifetime');
  const [cover, ...lessonPages] = await downloadPages(page, 'Portfolio');

  expect(removeSpaces(cover.text)).toMatch(
    /ZoëBrandt.*GRADE5STATEPennsylvania.*RuthBrandt.*3LESSONS3SCHOOLDAYS4\.25HOURS4WORKSAMPLES/,
  );
  expect(joinText(lessonPages)).toMatch(/Long division.*Watercolor skies.*Pond water slides/);
  expect(lessonPages.flatMap(({ images }) => images)).toHaveLength(4);
});
