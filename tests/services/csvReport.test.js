import Papa from 'papaparse';

import { createReport, createReportContext, readText } from '../support/reports';
import { logLessons } from '../support/testContext';

async function exportCsv(context, request) {
  const [file] = await createReport(context, { type: 'csv', ...request });
  return readText(context, file.uri);
}

async function exportRows(context, request) {
  return Papa.parse(await exportCsv(context, request), { header: true, delimiter: ',' }).data;
}

test('the file has a byte order mark, five columns and CRLF line endings', async () => {
  const context = await createReportContext();
  await logLessons(context, [{ hours: 0.75, notes: 'Élève 🎨' }]);

  expect(await exportCsv(context)).toBe(
    '\ufeffdate,student,subject,hours,notes\r\n2027-01-21,Ada,Math,0.75,Élève 🎨',
  );
});

test.each([
  ['<img src=x>', '<img src=x>'],
  ['=1+1', "'=1+1"],
  ['- page 3', "'- page 3"],
  ['Read "Heidi", then\nnarrated', '"Read ""Heidi"", then\nnarrated"'],
  ['a;=1+1', '"a;=1+1"'],
])('the note %j is written as %j', async (notes, expectedCell) => {
  const context = await createReportContext();
  await logLessons(context, [{ notes }]);

  expect((await exportCsv(context)).split('\r\n')[1]).toBe(`2027-01-21,Ada,Math,1,${expectedCell}`);
});

test('student and subject names that look like formulas are escaped', async () => {
  const context = await createReportContext({ studentNames: ['=Ada'] });
  const subject = await context.services.subjects.create({ name: '@Latin' });
  await logLessons(context, [{ subjectId: subject.id }]);

  expect(await exportRows(context)).toMatchObject([{ student: "'=Ada", subject: "'@Latin" }]);
});

test('all students includes an archived one, in date order', async () => {
  const context = await createReportContext({ studentNames: ['Ada', 'Ben'] });
  const benId = context.students[1].id;
  await logLessons(context, [{}, { studentIds: [benId], date: '2026-09-01' }]);
  await context.services.students.setArchived({ id: benId, archived: true });

  expect(await exportRows(context, { studentId: null })).toMatchObject([
    { student: 'Ben' },
    { student: 'Ada' },
  ]);
});

test('the year includes its first day and not the day before', async () => {
  const context = await createReportContext();
  await logLessons(context, [{ date: '2026-06-30' }, { date: '2026-07-01' }]);

  expect(await exportRows(context)).toMatchObject([{ date: '2026-07-01' }]);
});

test('the portfolio’s options have no effect', async () => {
  const context = await createReportContext();
  await logLessons(context, [{}]);

  expect(
    await exportRows(context, { isPhotosOnly: true, subjectIds: [context.subjects.Art.id] }),
  ).toHaveLength(1);
});
