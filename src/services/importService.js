import { listComparableEntries } from '../db/importQueries';
import { listSchoolYears } from '../db/schoolYearRepository';
import { listStudents } from '../db/studentRepository';
import { listSubjects } from '../db/subjectRepository';
import { toDate } from '../domain/dates';
import { getDateRange } from '../domain/import/dateRange';
import { memoize } from '../domain/import/memoize';
import { getNameKey } from '../domain/names';
import { yieldUnlessAborted } from './cancellation';
import { insertCountedEntries } from './planLimits';
import { addSchoolYear } from './schoolYearService';
import { addStudent } from './studentService';
import { addSubject } from './subjectService';

/** Keeps papaparse out of the launch, and lets a spinner paint before the synchronous work. */
async function loadParser() {
  await yieldUnlessAborted();
  return import('../domain/import');
}

async function listRecords(connection, entries) {
  return {
    storedEntries:
      entries.length > 0 ? await listComparableEntries(connection, getDateRange(entries)) : [],
    students: await listStudents(connection),
    subjects: await listSubjects(connection),
    schoolYears: await listSchoolYears(connection),
  };
}

function createIdGetter(records) {
  return memoize(
    (name) => records.find((record) => getNameKey(record.name) === getNameKey(name)).id,
  );
}

export function createImportService({ database, device }) {
  async function writePlan(connection, plan) {
    for (const name of plan.newStudentNames) await addStudent(connection, device, name);
    for (const name of plan.newSubjectNames) await addSubject(connection, device, { name });
    for (const range of plan.newSchoolYears) await addSchoolYear(connection, device, range);

    const getStudentId = createIdGetter(await listStudents(connection));
    const getSubjectId = createIdGetter(await listSubjects(connection));
    const now = device.clock.getNow();
    const entries = plan.newEntries.map(({ date, student, subject, hours, notes }) => ({
      id: device.createId(),
      studentId: getStudentId(student),
      subjectId: getSubjectId(subject),
      date,
      hours,
      notes,
      isAwayFromHome: false,
      createdAt: now,
      updatedAt: now,
    }));
    await insertCountedEntries(connection, entries, now);
  }

  return {
    /** Returns the file's { table } and the proposed { columns }. */
    async readFile(uri) {
      const { assertFileSize, matchColumns, readTable } = await loadParser();
      assertFileSize(await device.files.getSize(uri));
      const table = readTable(await device.files.readBytes(uri));
      return { table, columns: matchColumns(table) };
    },

    /** Returns the results of parseRows, which takes options, and of planImport. Writes nothing. */
    async preview(table, options) {
      const { parseRows, planImport } = await loadParser();
      const storedNames = (await database.read(listStudents)).map(({ name }) => name);
      const today = toDate(device.clock.getNow());
      const parsed = parseRows(table, { ...options, storedNames, today });
      const records = await database.read((connection) => listRecords(connection, parsed.entries));
      return { ...parsed, ...planImport(parsed.entries, records) };
    },

    /** Adds those of a preview's entries that are not yet stored, or none. Returns the plan it wrote. */
    async save(entries) {
      const { planImport } = await loadParser();
      return database.transact(async (connection) => {
        const plan = planImport(entries, await listRecords(connection, entries));
        await writePlan(connection, plan);
        return plan;
      });
    },
  };
}
