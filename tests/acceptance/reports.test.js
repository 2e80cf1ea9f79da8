import path from 'node:path';

import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { PDFName } from 'pdf-lib';

import { createDraftPhoto } from '../support/photos';
import { press, renderApp } from '../support/renderApp';
import { createReportContext, getPrintedText, readPdf, readText } from '../support/reports';
import { pressCreate } from '../support/reportsScreen';
import { logLessons } from '../support/testContext';

const FREE_SETTINGS = { entitlement: 'free' };

function countImages(document) {
  return document.context
    .enumerateIndirectObjects()
    .filter(([, object]) => object.dict?.get(PDFName.of('Subtype')) === PDFName.of('Image')).length;
}

async function readSharedRows(context) {
  const [uri] = context.shareFile.mock.lastCall;
  return Papa.parse(await readText(context, uri), { header: true }).data;
}

test('acceptance 7: after a purchase the attendance PDF has day rows, subjects, totals and a signature line', async () => {
  const context = await createReportContext({ usesChromium: true, settings: FREE_SETTINGS });
  await logLessons(context, [
    { date: '2027-01-19', hours: 1.5 },
    { date: '2027-01-20', hours: 2, subjectId: context.subjects.Art.id },
  ]);
  await renderApp(context, '/reports');
  await press('Unlock reports');
  await press('Buy lifetime');

  await pressCreate();

  const [uri, mimeType] = context.shareFile.mock.lastCall;
  expect([path.basename(uri), mimeType]).toEqual([
    'Ada - Attendance - 2026-27.pdf',
    'application/pdf',
  ]);
  expect((await readPdf(context, uri)).getPageCount()).toBe(2);
  const text = getPrintedText(context);
  expect(text).toContain('Tue, Jan 19 1 1.50 Math (1.5) Wed, Jan 20 2 2.00 Art (2)');
  expect(text).toContain('Subject Hours Art 2.00 Math 1.50');
  expect(text).toContain('School days 2 180 178 Hours of instruction 3.50 900.00 896.50');
  expect(text).toContain('Signature of parent or guardian');
});

test('acceptance 8: the portfolio lists lessons in date order with their photos', async () => {
  const context = await createReportContext({ usesChromium: true });
  await logLessons(context, [
    {
      date: '2027-01-20',
      notes: 'Later lesson',
      photos: [await createDraftPhoto(context, { brightness: 50 })],
    },
    {
      date: '2026-09-01',
      notes: 'Earlier lesson',
      photos: [await createDraftPhoto(context, { brightness: 200 })],
    },
  ]);
  await renderApp(context, '/reports');
  await press('Portfolio, PDF · 2 lessons and 2 photos', 'radio');

  await pressCreate();

  const [uri] = context.shareFile.mock.lastCall;
  expect(getPrintedText(context)).toMatch(/Sep 1 .*Earlier lesson.*Jan 20 .*Later lesson/);
  expect(countImages(await readPdf(context, uri))).toBe(2);
});

test('acceptance 9: notes with commas stay in one cell of the CSV', async () => {
  const context = await createReportContext();
  await logLessons(context, [{ hours: 1.5, notes: 'Fractions, decimals, and ratios' }]);
  await renderApp(context, '/reports');
  await press(/^Spreadsheet/, 'radio');

  await pressCreate();

  expect(await readSharedRows(context)).toEqual([
    {
      date: '2027-01-21',
      student: 'Ada',
      subject: 'Math',
      hours: '1.5',
      notes: 'Fractions, decimals, and ratios',
    },
  ]);
});

test('Home, the PDF and the CSV agree on totals that include a hidden subject', async () => {
  const context = await createReportContext();
  const { Art } = context.subjects;
  await logLessons(context, [
    { date: '2027-01-19', hours: 0.25 },
    { date: '2027-01-20', hours: 1.25 },
    { date: '2027-01-20', hours: 0.75, subjectId: Art.id },
    { date: '2027-01-21', hours: 0.25, subjectId: Art.id },
  ]);
  await context.services.subjects.setHidden({ id: Art.id, hidden: true });
  await renderApp(context);
  expect(screen.getByLabelText('School days, 3 of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 2.5 of 900')).toBeOnTheScreen();

  await press('Reports', 'tab');
  await pressCreate();
  await press(/^Spreadsheet/, 'radio');
  await pressCreate();

  expect(getPrintedText(context)).toContain(
    'School days 3 180 177 Hours of instruction 2.50 900.00',
  );
  expect((await readSharedRows(context)).map((row) => row.hours)).toEqual([
    '0.25',
    '1.25',
    '0.75',
    '0.25',
  ]);
});

test.each(['Attendance and hours', 'Portfolio', 'Spreadsheet'])(
  '%s is locked for a free user and leads to the Paywall',
  async (title) => {
    const context = await createReportContext({ settings: FREE_SETTINGS });
    const app = await renderApp(context, '/reports');

    await press(new RegExp(`^${title}, locked`));

    expect(app.getPathnameWithParams()).toBe('/paywall?reason=reports');
  },
);

test('a plan that expires while Reports is open leads to the Paywall', async () => {
  const entitlementExpiresAt = new Date('2027-01-21T16:00:00').getTime();
  const context = await createReportContext({
    settings: { entitlement: 'yearly', entitlementExpiresAt },
  });
  await logLessons(context, [{}]);
  const app = await renderApp(context, '/reports');
  context.device.clock.setNow(entitlementExpiresAt);

  await pressCreate();

  expect(app.getPathname()).toBe('/paywall');
});
