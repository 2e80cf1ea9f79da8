import { failNextStatement } from '../support/failures';
import { CSV_HEADER, writePickedFile } from '../support/importFiles';
import { createTestContext, logLessons } from '../support/testContext';

const ROW = '2026-09-01,Ada,Math,1,';
const NEW_RECORDS_ROW = '2025-09-01,Ben,Latin,1,';

async function previewRows(context, rows) {
  const uri = await writePickedFile(context, [CSV_HEADER, ...rows].join('\n'));
  const { table, columns } = await context.services.import.readFile(uri);
  return context.services.import.preview(table, { columns });
}

async function importRows(context, rows) {
  const { entries } = await previewRows(context, rows);
  return context.services.import.save(entries);
}

function countRecords({ connection }) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM entries) AS entryCount,
       (SELECT count(*) FROM students) AS studentCount,
       (SELECT count(*) FROM subjects) AS subjectCount,
       (SELECT count(*) FROM schoolYears) AS schoolYearCount,
       lifetimeEntryCount FROM settings`,
  );
}

const INITIAL_COUNTS = {
  entryCount: 0,
  studentCount: 1,
  subjectCount: 8,
  schoolYearCount: 1,
  lifetimeEntryCount: 0,
};

test('writes nothing for a preview', async () => {
  const context = await createTestContext();

  await previewRows(context, [NEW_RECORDS_ROW]);

  expect(await countRecords(context)).toEqual(INITIAL_COUNTS);
});

test('adds a lesson with its new student, subject and school year', async () => {
  const context = await createTestContext();

  await importRows(context, [NEW_RECORDS_ROW]);

  expect(await countRecords(context)).toEqual({
    entryCount: 1,
    studentCount: 2,
    subjectCount: 9,
    schoolYearCount: 2,
    lifetimeEntryCount: 1,
  });
});

test('adds only the school years that hold a lesson, inactive and with the active target', async () => {
  const context = await createTestContext();

  await importRows(context, ['2023-07-01,Ada,Math,1,', '2024-06-30,Ada,Math,1,']);

  const years = await context.connection.getAllAsync(
    `SELECT label, isActive, daysRequired FROM schoolYears
     JOIN targets ON schoolYearId = schoolYears.id ORDER BY startDate`,
  );
  expect(years).toEqual([
    { label: '2023–24', isActive: 0, daysRequired: 180 },
    { label: '2026–27', isActive: 1, daysRequired: 180 },
  ]);
});

test('matches names regardless of case, spacing and Unicode form', async () => {
  const context = await createTestContext({ studentNames: ['José'] });

  const plan = await importRows(context, [
    '2026-09-01, JOSE\u0301 ,Français,1,',
    '2026-09-02,josé,FRANÇAIS,1,',
    '2026-09-03,José,math,1,',
  ]);

  expect(plan).toMatchObject({ newStudentNames: [], newSubjectNames: ['Français'] });
});

test('keeps the order of the file within a date', async () => {
  const context = await createTestContext();

  await importRows(context, [`${ROW}c`, `${ROW}a`, `${ROW}b`]);

  const rows = await context.connection.getAllAsync(
    'SELECT notes FROM entries ORDER BY creationOrder',
  );
  expect(rows.map((row) => row.notes)).toEqual(['c', 'a', 'b']);
});

describe('repeated rows', () => {
  test('imports two identical rows as two lessons', async () => {
    const context = await createTestContext();

    await importRows(context, [ROW, ROW]);

    expect((await countRecords(context)).entryCount).toBe(2);
  });

  test('adds nothing when a file is imported twice', async () => {
    const context = await createTestContext();
    const rows = [ROW, ROW, NEW_RECORDS_ROW, '2026-09-02,ada,math,40 min,"a\nb"'];
    await importRows(context, rows);
    const expectedCounts = await countRecords(context);

    await importRows(context, rows);

    expect(await countRecords(context)).toEqual(expectedCounts);
  });

  test('adds the second of two identical rows when one was logged by hand', async () => {
    const context = await createTestContext();
    await logLessons(context, [{ date: '2026-09-01' }]);

    const preview = await previewRows(context, [ROW, ROW]);

    expect(preview).toMatchObject({
      presentEntries: [{ lineNumber: 2 }],
      newEntries: [{ lineNumber: 3 }],
    });
  });

  test('adds nothing when one preview is saved twice', async () => {
    const context = await createTestContext();
    const { entries } = await previewRows(context, [ROW]);

    await Promise.all([
      context.services.import.save(entries),
      context.services.import.save(entries),
    ]);

    expect((await countRecords(context)).entryCount).toBe(1);
  });
});

describe('free limit', () => {
  test('imports the 14th lesson', async () => {
    const context = await createTestContext({ settings: { lifetimeEntryCount: 12 } });

    await importRows(context, [ROW, ROW]);

    expect(await countRecords(context)).toMatchObject({ entryCount: 2, lifetimeEntryCount: 14 });
  });

  test('writes no record when the lessons pass the limit', async () => {
    const context = await createTestContext({ settings: { lifetimeEntryCount: 13 } });

    await expect(importRows(context, [ROW, NEW_RECORDS_ROW])).rejects.toMatchObject({
      code: 'FREE_LIMIT_REACHED',
    });

    expect(await countRecords(context)).toEqual({ ...INITIAL_COUNTS, lifetimeEntryCount: 13 });
  });

  test('does not count lessons that are already present', async () => {
    const context = await createTestContext({ settings: { lifetimeEntryCount: 12 } });
    await importRows(context, [ROW]);

    const plan = await importRows(context, [ROW, `${ROW}new`]);

    expect(plan.newEntries).toHaveLength(1);
  });
});

test.each(['INTO subjects', 'INTO targets', 'INTO entries', 'UPDATE settings'])(
  'writes nothing when the statement with %s fails',
  async (sqlFragment) => {
    const context = await createTestContext();
    failNextStatement(context, sqlFragment);

    await expect(importRows(context, [ROW, NEW_RECORDS_ROW])).rejects.toThrow('disk is full');

    expect(await countRecords(context)).toEqual(INITIAL_COUNTS);
  },
);

describe('limits', () => {
  test('refuses a file over 20 MB without reading it', async () => {
    const context = await createTestContext();
    const uri = await writePickedFile(context, new Uint8Array(20_971_521));
    const readBytes = jest.spyOn(context.device.files, 'readBytes');

    await expect(context.services.import.readFile(uri)).rejects.toMatchObject({
      userMessage: expect.stringContaining('larger than 20 MB'),
    });

    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['51 students', 51, (index) => `2026-09-01,Student ${index},Math,1,`],
    ['201 subjects', 201, (index) => `2026-09-01,Ada,Subject ${index},1,`],
  ])('refuses to add %s', async (description, length, createRow) => {
    const context = await createTestContext();
    const rows = Array.from({ length }, (_, index) => createRow(index));

    await expect(previewRows(context, rows)).rejects.toMatchObject({
      userMessage: expect.stringContaining(`would add ${description}`),
    });
  });
});
