import { buyAndImport, listWeekdays, openImport, showPreview } from '../support/import';
import { chooseState, enterStudent } from '../support/onboarding';
import { expect, openPreview, pressButton, test } from '../support/preview';
import { downloadPages, joinText, openReportsWithNames } from '../support/reports';

const DAY_FORMAT = { weekday: 'short', month: 'numeric', day: 'numeric', timeZone: 'UTC' };

// 18 weeks of 4.25-hour days, from Sep 14 to Jan 15. "Mon 9/14" is on the first row of its day.
const LOG = [
  'Sam’s school log,,,',
  ',,,',
  'Date,Subject,Time,What we did',
  ...listWeekdays('2026-09-14', 18).flatMap((day) => [
    `${day.toLocaleDateString('en-US', DAY_FORMAT).replace(',', '')},Math,1 hr 30 min,Workbook`,
    ',Reading,2 hours,"Chapter book, aloud"',
    ',Nature study,45 min,',
    ',Day total,4:15,',
  ]),
  'TOTAL,,382:30,',
].join('\r\n');

test('a family that starts in January imports its spreadsheet and prints attendance', async ({
  page,
}) => {
  await openPreview(page, { dataset: 'empty' });
  await enterStudent(page, 'Sam');
  await chooseState(page, 'Colorado');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish setup');

  await openImport(page);
  await showPreview(page, LOG);
  await pressButton(page, 'Use 2026–27');
  await pressButton(page, 'Use the row above');
  await expect(page.getByText('382.5 h · Sep 14, 2026 – Jan 15, 2027')).toBeVisible();
  await expect(page.getByText(/this import needs the full version/)).toBeVisible();
  await buyAndImport(page, 'Import 270 lessons');

  await openReportsWithNames(page, 'Lee Carver');
  const text = joinText(await downloadPages(page, 'Attendance'));

  expect(text).toContain('School days 90 172 82');
  expect(text).toContain('Reading 180.00 Math 135.00 Nature study 67.50');
  expect(text).toContain('Sam received 382.5 hours of instruction on 90 school days');
});
