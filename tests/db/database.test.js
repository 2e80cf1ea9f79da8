import { insertEntries } from '../../src/db/entryRepository';
import { insertSchoolYears } from '../../src/db/schoolYearRepository';
import { updateStudent } from '../../src/db/studentRepository';
import { createTestContext, TODAY } from '../support/testContext';

function buildEntry({ student, subjects }, overrides) {
  return {
    id: 'entry',
    studentId: student.id,
    subjectId: subjects.Math.id,
    date: TODAY,
    hours: 1,
    notes: '',
    isAwayFromHome: false,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

test('rolls back a transaction whose task throws', async () => {
  const { database, services, student } = await createTestContext();

  const transaction = database.transact(async (connection) => {
    await updateStudent(connection, student.id, { name: 'Ben' });
    throw new Error('task failed');
  });

  await expect(transaction).rejects.toThrow('task failed');
  expect(await services.students.list()).toMatchObject([{ name: 'Ada' }]);
});

test('keeps the original error when SQLite has already rolled back', async () => {
  const { database } = await createTestContext();

  const transaction = database.transact(async (connection) => {
    await connection.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(transaction).rejects.toThrow('database or disk is full');
});

test('runs overlapping transactions one after another', async () => {
  const { services } = await createTestContext();

  await Promise.all(['Ben', 'Cora'].map((name) => services.students.create({ name })));

  expect((await services.students.list()).map(({ name }) => name)).toEqual(['Ada', 'Ben', 'Cora']);
});

test.each([
  [{ hours: 12.25 }, 'CHECK'],
  [{ hours: 1.1 }, 'CHECK'],
  [{ date: '2027-1-2' }, 'CHECK'],
  [{ notes: 'a'.repeat(2001) }, 'CHECK'],
  [{ studentId: 'unknown' }, 'FOREIGN KEY'],
])('the schema refuses invalid entry %#', async (overrides, constraintType) => {
  const context = await createTestContext();

  const insertion = insertEntries(context.connection, [buildEntry(context, overrides)]);

  await expect(insertion).rejects.toThrow(`${constraintType} constraint failed`);
});

test('the schema refuses overlapping school years', async () => {
  const { connection } = await createTestContext();
  const schoolYear = {
    id: 'year',
    label: '',
    startDate: '2027-06-30',
    endDate: '2028-06-30',
    isActive: false,
  };

  await expect(insertSchoolYears(connection, [schoolYear])).rejects.toThrow('must not overlap');
});
