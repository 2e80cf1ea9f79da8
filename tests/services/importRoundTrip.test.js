import { createTestContext, logLessons } from '../support/testContext';

const NOTES = [
  '=1+1',
  "'quoted",
  "'=SUM(A1)",
  '- a list',
  '@home',
  'Fractions, p. 12; "odd" ones\tonly',
  '"Frog and Toad"\n\nchapters 1–2, "again"',
  'Total',
  'Français 🌱',
  '',
];

async function createExportedFamily() {
  const context = await createTestContext({ studentNames: ['Ada', '+José, Jr.'] });
  const { services, students, schoolYear } = context;
  const subject = await services.subjects.create({ name: '=Logic' });
  await logLessons(
    context,
    NOTES.map((notes, index) => ({
      studentIds: [students[index % 2].id],
      subjectId: subject.id,
      date: `2026-09-${10 + index}`,
      hours: 0.25 * (index + 1),
      notes,
    })),
  );
  const [file] = await services.reports.create({
    type: 'csv',
    schoolYearId: schoolYear.id,
    studentId: null,
  });
  return { context, uri: file.uri };
}

async function importFile({ services }, uri) {
  const { table, columns } = await services.import.readFile(uri);
  const { entries } = await services.import.preview(table, { columns });
  return services.import.save(entries);
}

function listFiveColumns({ connection }) {
  return connection.getAllAsync(
    `SELECT date, students.name AS student, subjects.name AS subject, hours, notes FROM entries
     JOIN students ON students.id = studentId JOIN subjects ON subjects.id = subjectId
     ORDER BY creationOrder`,
  );
}

test('export then import gives the same five columns on another phone', async () => {
  const { context, uri } = await createExportedFamily();
  const otherContext = await createTestContext();

  await importFile(otherContext, uri);

  const importedRows = await listFiveColumns(otherContext);
  expect(importedRows.map((row) => row.notes)).toEqual(NOTES);
  expect(importedRows).toEqual(await listFiveColumns(context));
});

test('export then import adds nothing on the same phone', async () => {
  const { context, uri } = await createExportedFamily();

  const plan = await importFile(context, uri);

  expect(plan.newEntries).toEqual([]);
  expect(plan.presentEntries).toHaveLength(NOTES.length);
});
