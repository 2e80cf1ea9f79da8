import { silenceWarnings } from '../support/failures';
import { createDraftPhoto } from '../support/photos';
import {
  createReport,
  createReportContext,
  createStubPrinter,
  getPrintedHtml,
  getPrintedText,
  readPdf,
} from '../support/reports';
import { logLessons } from '../support/testContext';

const createPortfolio = (context, request, options) =>
  createReport(context, { type: 'portfolio', ...request }, options);

/** Logs a lesson with one photo and returns the URI of its stored file. */
async function logPhotoLesson(context, imageOptions) {
  const [id] = await logLessons(context, [
    { photos: [await createDraftPhoto(context, imageOptions)] },
  ]);
  const { photos } = await context.services.entries.get(id);
  return context.device.files.resolveDocument(photos[0].fileUri);
}

/** 150 lessons in each of three months, which print as three batches. */
function logThreeBatches(context) {
  const dates = ['2026-09-01', '2026-10-01', '2026-11-02'];
  return logLessons(
    context,
    dates.flatMap((date) => Array(150).fill({ date })),
  );
}

test('lessons of one date keep their creation order after an edit', async () => {
  const context = await createReportContext();
  const [firstId] = await logLessons(context, [{ notes: 'First' }, { notes: 'Second' }]);
  await context.services.entries.update({ id: firstId, hours: 2 });

  await createPortfolio(context);

  expect(getPrintedText(context)).toMatch(/First.*Second/);
});

test.each(['<img src=x>', '=1+1', '- page 3', 'She said "yes", & it’s </span> done'])(
  'the note %j stays text',
  async (notes) => {
    const context = await createReportContext();
    await logLessons(context, [{ notes }]);

    await createPortfolio(context);

    expect(getPrintedText(context)).toContain(`Math 1.00 h ${notes}`);
  },
);

test('the HTML holds no file or network address', async () => {
  const context = await createReportContext();
  await logPhotoLesson(context);

  await createPortfolio(context);
  await createReport(context, { type: 'attendance' });

  const html = getPrintedHtml(context);
  expect(html.match(/\b(src|href)="[^,"]*/g)).toEqual(['src="data:image/jpeg;base64']);
  expect(html).not.toMatch(/https?:|file:|url\(|@import/);
});

test('a photo is reduced to 800 pixels', async () => {
  const context = await createReportContext();
  await logPhotoLesson(context, { width: 1600, height: 400 });
  const resize = jest.spyOn(context.device.images, 'resize');

  await createPortfolio(context);

  expect(await resize.mock.results[0].value).toMatchObject({ width: 800, height: 200 });
});

test('a missing photo prints a placeholder', async () => {
  const context = await createReportContext();
  await context.device.files.remove(await logPhotoLesson(context));

  await createPortfolio(context);

  expect(getPrintedText(context)).toContain('Photo not available');
});

test('a damaged photo prints a placeholder', async () => {
  silenceWarnings();
  const context = await createReportContext();
  await context.device.files.writeBytes(await logPhotoLesson(context), new Uint8Array(10));

  await createPortfolio(context);

  expect(getPrintedText(context)).toContain('Photo not available');
});

test('the cover of a selection counts only its lessons and says so', async () => {
  const context = await createReportContext();
  const { Art } = context.subjects;
  await logLessons(context, [{ date: '2027-01-20' }, { subjectId: Art.id, hours: 0.75 }]);

  await createPortfolio(context, { subjectIds: [Art.id] });

  const text = getPrintedText(context);
  expect(text).toContain('1 Lessons 1 School days 0.75 Hours 0 Work samples');
  expect(text).toContain('This portfolio is a selection');
  expect(text).not.toContain('Math');
});

test('batches merge into one file behind the cover', async () => {
  const context = await createReportContext();
  await logThreeBatches(context);

  const files = await createPortfolio(context);

  expect(files.map(({ name }) => name)).toEqual(['Ada - Portfolio - 2026-27.pdf']);
  expect((await readPdf(context, files[0].uri)).getPageCount()).toBe(4);
});

test('batches past 20 MB form numbered volumes', async () => {
  const context = await createReportContext();
  await logThreeBatches(context);
  context.device.printer = createStubPrinter(context.device, 9_000_000);

  expect(await createPortfolio(context)).toMatchObject([
    {
      name: 'Ada - Portfolio - 2026-27 - Volume 1 of 2.pdf',
      range: { startDate: '2026-09-01', endDate: '2026-10-01' },
    },
    {
      name: 'Ada - Portfolio - 2026-27 - Volume 2 of 2.pdf',
      range: { startDate: '2026-11-02', endDate: '2026-11-02' },
    },
  ]);
});

test('progress names each batch', async () => {
  const context = await createReportContext();
  await logThreeBatches(context);
  const labels = [];

  await createPortfolio(context, {}, { onProgress: ({ label }) => labels.push(label) });

  expect(labels).toEqual([
    'Gathering lessons',
    'Adding lesson 1 of 450',
    'Adding lesson 151 of 450',
    'Adding lesson 301 of 450',
    'Numbering the pages',
  ]);
});
