import fs from 'node:fs';

import { attachPhotos } from './support/entryForm';
import { expect, openPreview, pressButton, test } from './support/preview';
import { downloadPages, downloadReport, joinText, removeSpaces } from './support/reports';

const settings = { entitlement: 'lifetime', parentName: 'Maria Okafor', schoolName: 'Maple Hill' };

const openReports = (page, dataset, overrides) =>
  openPreview(page, { path: '/reports', dataset, datasetOverrides: { settings, ...overrides } });

function expectNumberedLetterPages(pages) {
  pages.forEach(({ size, text }, index) => {
    expect(size).toEqual([612, 792]);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
}

function expectWholeUndistortedImages(images) {
  for (const { pixelWidth, pixelHeight, width, height, x, y } of images) {
    expect(Math.max(pixelWidth, pixelHeight)).toBeLessThanOrEqual(800);
    expect(width / height).toBeCloseTo(pixelWidth / pixelHeight, 1);
    expect(x + width).toBeLessThanOrEqual(612 - 48);
    expect(y).toBeGreaterThanOrEqual(54);
    expect(y + height).toBeLessThanOrEqual(792 - 42);
  }
}

test('the attendance PDF has a summary page, a row for each day and a whole certification', async ({
  page,
}) => {
  await openReports(page, 'sample');

  const pages = await downloadPages(page, 'Attendance');

  const [summaryPage, ...recordPages] = pages;
  expect(pages).toHaveLength(4);
  expectNumberedLetterPages(pages);
  expect(summaryPage.text).toMatch(
    /Ada.*Colorado.*School days 100 172 72.*Year at a glance.*Hours by subject.*Math 100\.00.*not legal advice/,
  );
  const dayNumbers = [...joinText(recordPages).matchAll(/\w{3}, \w{3} \d+ (\d+) /g)].map(
    ([, dayNumber]) => Number(dayNumber),
  );
  expect(dayNumbers).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
  for (const { text } of recordPages)
    expect(removeSpaces(text)).toMatch(/^\w+202\dDATEDAYHOURSSUBJECTS/);
  expect(removeSpaces(pages.at(-1).text)).toMatch(
    /Parentcertification.*SIGNATUREOFPARENTORGUARDIAN.*DATE/,
  );
});

test('the summary stays on page one with thirty subjects and Missouri’s measures', async ({
  page,
}) => {
  await openReports(page, 'crowded', { photoLessonCount: 0 });

  const [summaryPage] = await downloadPages(page, 'Attendance');

  expect(summaryPage.text).toMatch(/Core hours at home.*Hours by subject.*not legal advice/);
});

test('the portfolio PDF has a cover, every lesson in date order and every photo', async ({
  page,
}) => {
  await openReports(page, 'sample', { studentNames: ['Ada'], schoolDayCount: 45 });

  const pages = await downloadPages(page, 'Portfolio');

  const [cover, ...lessonPages] = pages;
  expectNumberedLetterPages(pages);
  expect(removeSpaces(cover.text)).toMatch(/225LESSONS45SCHOOLDAYS.*24WORKSAMPLES/);
  const times = [...joinText(lessonPages).matchAll(/\w{3}, (\w{3}) (\d+)/g)].map(([, month, day]) =>
    Date.parse(`${month} ${day}, ${month === 'Jan' ? 2027 : 2026}`),
  );
  expect(times).toHaveLength(225);
  expect(times).toEqual([...times].sort((left, right) => left - right));
  for (const { text } of lessonPages) expect(text).toMatch(/\d\.\d\d h/);
  const images = pages.flatMap((each) => each.images);
  expect(images).toHaveLength(24);
  expectWholeUndistortedImages(images);
});

test('a lesson longer than a page keeps its 2,000 characters and five photos', async ({ page }) => {
  const notes = `${'Élève <img src=x> "a", b\n'.repeat(80).trim()}.`;
  await openPreview(page, { dataset: 'newFamily', datasetOverrides: { settings } });
  await pressButton(page, 'New lesson');
  await page.getByRole('radio', { name: 'Art' }).click();
  await page.getByLabel('Hours', { exact: true }).fill('1');
  await page.getByLabel('Notes').fill(notes);
  await attachPhotos(page, ['math.jpg', 'art.jpg', 'science.jpg', 'art.jpg', 'math.jpg']);
  await pressButton(page, 'Save lesson');
  await page.getByRole('tab', { name: 'Reports' }).click();

  const pages = await downloadPages(page, 'Portfolio');

  expect(joinText(pages).match(/Élève <img src=x> "a", b/g)).toHaveLength(80);
  const images = pages.flatMap((each) => each.images);
  expect(images).toHaveLength(5);
  expectWholeUndistortedImages(images);
});

test('the CSV downloads with a row for each lesson', async ({ page }) => {
  await openReports(page, 'sample', { schoolDayCount: 4, photoLessonCount: 0 });

  const { name, filePath } = await downloadReport(page, 'Spreadsheet');

  expect(name).toBe('Ada - Lessons - 2026-27.csv');
  expect(fs.readFileSync(filePath, 'utf8').split('\r\n')).toHaveLength(1 + 4 * 5);
});
