import path from 'node:path';

import { silenceWarnings } from '../support/failures';
import { createDraftPhoto } from '../support/photos';
import {
  createReport,
  createReportContext,
  createStubPrinter,
  listCacheNames,
  readPdf,
} from '../support/reports';
import { logLessons } from '../support/testContext';

async function createContextWithLesson(options) {
  const context = await createReportContext(options);
  await logLessons(context, [{ photos: [await createDraftPhoto(context)] }]);
  return context;
}

describe.each(['attendance', 'portfolio', 'csv'])('%s', (type) => {
  test('needs a paid plan', async () => {
    const context = await createContextWithLesson({ settings: { entitlement: 'free' } });

    await expect(createReport(context, { type })).rejects.toMatchObject({
      code: 'PAID_PLAN_REQUIRED',
    });
  });

  test('is refused for a range without lessons', async () => {
    const context = await createContextWithLesson();
    const range = { startDate: '2026-09-01', endDate: '2026-09-30' };

    await expect(createReport(context, { type, range })).rejects.toMatchObject({
      code: 'EMPTY_REPORT',
    });
  });

  test('leaves only the finished file', async () => {
    const context = await createContextWithLesson();

    const [{ uri, name }] = await createReport(context, { type });

    expect(await listCacheNames(context)).toHaveLength(1);
    expect(await context.device.files.listNames(path.dirname(uri))).toEqual([name]);
  });

  test('reports low storage', async () => {
    const context = await createContextWithLesson();
    jest.spyOn(context.device.files, 'getAvailableBytes').mockResolvedValue(1000);

    await expect(createReport(context, { type })).rejects.toMatchObject({ code: 'LOW_STORAGE' });
  });

  test('leaves no file after a truncated write', async () => {
    const context = await createContextWithLesson();
    const { files } = context.device;
    const { writeBytes } = files;
    files.writeBytes = (uri, bytes) =>
      writeBytes(uri, uri.includes('Ada - ') ? bytes.subarray(0, 10) : bytes);

    await expect(createReport(context, { type })).rejects.toThrow('Wrote 10 of');
    expect(await listCacheNames(context)).toEqual([]);
  });
});

test('a range that leaves the school year is refused', async () => {
  const context = await createContextWithLesson();
  const range = { startDate: '2026-06-30', endDate: '2027-01-21' };

  await expect(createReport(context, { type: 'attendance', range })).rejects.toMatchObject({
    fieldErrors: { startDate: 'Choose a date in 2026–27.' },
  });
});

test('a print that fails after an earlier batch leaves no file', async () => {
  silenceWarnings();
  const context = await createContextWithLesson();
  context.printToFile
    .mockImplementationOnce(createStubPrinter(context.device).printToFile)
    .mockRejectedValueOnce(new Error('WebView terminated'));

  await expect(createReport(context, { type: 'portfolio' })).rejects.toMatchObject({
    code: 'PRINT_FAILED',
  });
  expect(await listCacheNames(context)).toEqual([]);
});

test('a cancelled report keeps the file of an earlier one', async () => {
  const context = await createContextWithLesson();
  const [earlierFile] = await createReport(context, { type: 'attendance' });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createReport(context, { type: 'attendance' }, options)).rejects.toMatchObject({
    code: 'CANCELLED',
  });
  expect(await context.device.files.exists(earlierFile.uri)).toBe(true);
});

test.each([
  ['A/B', 'A-B - Attendance - 2026-27.pdf'],
  ['../..', '-.-.. - Attendance - 2026-27.pdf'],
  ['a\\b:c*d?"<>|#%', 'a-b-c-d------- - Attendance - 2026-27.pdf'],
  ['Łucja 🌻', 'Łucja 🌻 - Attendance - 2026-27.pdf'],
])('a student named %s gets the file %s', async (studentName, expectedName) => {
  const context = await createContextWithLesson({ studentNames: [studentName] });

  const [{ uri }] = await createReport(context, { type: 'attendance' });

  expect(path.basename(uri)).toBe(expectedName);
  expect((await readPdf(context, uri)).getTitle()).toBe(
    `${studentName} · Attendance and Hours · 2026–27`,
  );
});
