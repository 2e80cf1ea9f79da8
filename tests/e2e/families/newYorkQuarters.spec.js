import { buyAndImport, listWeekdays, openImport, showPreview } from '../support/import';
import { chooseState, enterStudent } from '../support/onboarding';
import { expect, openPreview, pickDate, pressButton, test } from '../support/preview';
import { downloadPages, joinText, openReportsWithNames } from '../support/reports';

// Nine weeks in each quarter: Sep 7 – Nov 6 and Nov 9 – Jan 8. A day is 5 hours for Nora and 5.5 for Eli.
const LOG = [
  'date,student,subject,hours',
  ...listWeekdays('2026-09-07', 18).flatMap((day) =>
    [
      'Nora,Math,1.5',
      'Nora,Reading,2',
      'Nora,Science,1.5',
      'Eli,Math,2',
      'Eli,History,1.75',
      'Eli,Writing,1.75',
    ].map((lesson) => `${day.toISOString().slice(0, 10)},${lesson}`),
  ),
].join('\n');

async function chooseGrade(page, fieldName, grade) {
  await pressButton(page, fieldName);
  await page.getByRole('radio', { name: grade, exact: true }).click();
}

test('a New York family prints the second quarter for grades 3 and 8', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await enterStudent(page, 'Nora');
  await chooseState(page, 'New York');
  await chooseGrade(page, /^Nora’s grade/, 'Grade 3');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish setup');
  await pressButton(page, 'Add student');
  await page.getByLabel('Student’s name').fill('Eli');
  await chooseGrade(page, /^Grade in/, 'Grade 8');
  await pressButton(page, 'Save student');
  await openImport(page);
  await showPreview(page, LOG);
  await buyAndImport(page, 'Import 540 lessons');

  await openReportsWithNames(page, 'Dana Whitfield');
  await pressButton(page, /^Dates/);
  await page.getByRole('radio', { name: /^Part of the year/ }).click();
  await pressButton(page, /^First day/);
  await pickDate(page, '2026-11-09');
  await pressButton(page, /^Last day/);
  await pickDate(page, '2027-01-08');
  const noraText = joinText(await downloadPages(page, 'Attendance'));
  await pressButton(page, /^Student,/);
  await page.getByRole('dialog').getByRole('radio', { name: 'Eli' }).click();
  const eliText = joinText(await downloadPages(page, 'Attendance'));

  // The columns are this period, year to date, year target and remaining.
  expect(noraText).toContain('School days 45 90 180 90');
  expect(noraText).toContain('Hours of instruction 225.00 450.00 900.00 450.00');
  expect(eliText).toContain('Hours of instruction 247.50 495.00 990.00 495.00');
  expect(eliText).toContain('Eli · Attendance and Hours · Nov 9, 2026 – Jan 8, 2027');
  expect(eliText).toContain(
    'Eli received 247.5 hours of instruction on 45 school days from November 9, 2026 through January 8, 2027',
  );
});
