import { pickDate, pressButton } from '../support/preview';
import { failQueries, suspendQueries } from '../support/queryFaults';

const path = '/reports';
const SUMMARY_SQL = 'GROUP BY date, studentId';
const NAMED_FAMILY = {
  settings: {
    entitlement: 'lifetime',
    parentName: 'Maria Okafor',
    schoolName: 'Maple Hill Homeschool',
  },
};

const selectPortfolio = (page) => page.getByRole('radio', { name: /^Portfolio/ }).click();

async function createReport(page) {
  await pressButton(page, 'Create and share');
  await page.getByRole('dialog').waitFor();
}

export const scenes = [
  { name: 'reports', path, datasetOverrides: NAMED_FAMILY },
  { name: 'reports-locked', path, datasetOverrides: { settings: {}, schoolDayCount: 2 } },
  {
    name: 'reports-crowded',
    path,
    dataset: 'crowded',
    async prepare(page) {
      await pressButton(page, /^Dates/);
      await page.getByRole('radio', { name: /^Part of the year/ }).click();
      await pressButton(page, /^First day/);
      await pickDate(page, '2026-12-01');
      await selectPortfolio(page);
    },
  },
  {
    name: 'reports-students',
    path,
    dataset: 'crowded',
    prepare: (page) => pressButton(page, /^Student,/),
  },
  {
    name: 'reports-subjects',
    path,
    async prepare(page) {
      await selectPortfolio(page);
      await pressButton(page, /^Subjects/);
      await page.getByRole('checkbox', { name: 'Science' }).click();
    },
  },
  {
    name: 'reports-loading',
    path,
    dataset: 'newFamily',
    isLoading: true,
    configureDevice: suspendQueries(SUMMARY_SQL),
  },
  {
    name: 'reports-error',
    path,
    dataset: 'newFamily',
    configureDevice: failQueries(SUMMARY_SQL),
    prepare: (page) => page.getByText('This didn’t load').waitFor(),
  },
  { name: 'reports-names', path, prepare: createReport },
  {
    name: 'reports-empty',
    path,
    dataset: 'newFamily',
    datasetOverrides: NAMED_FAMILY,
    async prepare(page) {
      await createReport(page);
      await page.getByRole('heading', { name: 'Empty report' }).waitFor();
    },
  },
  {
    name: 'reports-progress',
    path,
    datasetOverrides: NAMED_FAMILY,
    configureDevice: (device) => {
      device.printer = { printToFile: () => new Promise(() => {}) };
    },
    async prepare(page) {
      await createReport(page);
      await page.getByText('Laying out the pages').waitFor();
    },
  },
  {
    name: 'reports-failed',
    path,
    datasetOverrides: NAMED_FAMILY,
    configureDevice: (device) => {
      device.printer = { printToFile: () => Promise.reject(new Error('WebView terminated')) };
    },
    async prepare(page) {
      await createReport(page);
      await page.getByText(/couldn’t lay out the pages/).waitFor();
    },
  },
  {
    name: 'reports-volumes',
    path,
    datasetOverrides: { ...NAMED_FAMILY, schoolDayCount: 45, photoLessonCount: 0 },
    // Trailing spaces make each printed part 11 MB and leave it a valid PDF.
    configureDevice: (device) => {
      const { files, printer } = device;
      device.printer = {
        async printToFile(html) {
          const uri = await printer.printToFile(html);
          const bytes = new Uint8Array(11_000_000).fill(32);
          bytes.set(await files.readBytes(uri));
          await files.writeBytes(uri, bytes);
          return uri;
        },
      };
    },
    async prepare(page) {
      await selectPortfolio(page);
      await createReport(page);
      await page.getByRole('heading', { name: 'Your portfolio is ready' }).waitFor();
    },
  },
];
