import { saveEnrollments } from '../db/enrollmentRepository';
import { listPhotosOfStudent } from '../db/photoRepository';
import { listSchoolYears } from '../db/schoolYearRepository';
import {
  deleteStudent,
  insertStudents,
  listStudents,
  updateStudent,
} from '../db/studentRepository';
import { AppError, assertValid, requireRecord } from '../domain/errors';
import { getNameKey, getStudentNameError, normalizeName } from '../domain/names';
import { findActiveSchoolYear } from '../domain/schoolYears';
import { parseTargetNumbers } from '../domain/targets';
import { removePhotoFiles } from './photoFiles';

// Reports and CSV files identify a student by name alone, so names are unique.
function assertValidName(name, otherStudents) {
  const duplicate = otherStudents.find((other) => getNameKey(other.name) === getNameKey(name));
  const duplicateError =
    duplicate &&
    `You already have ${duplicate.archived ? 'an archived' : 'a'} student named ${duplicate.name}.`;
  assertValid({ name: getStudentNameError(name) ?? duplicateError });
}

async function assertOtherActiveStudent(connection, id) {
  const students = await listStudents(connection);
  if (students.some((student) => student.id !== id && !student.archived)) return;
  throw new AppError('LAST_ACTIVE_STUDENT', `Student ${id} is the last active student`, {
    userMessage: 'Hearthbook needs at least one student. Add another first.',
  });
}

/** Validates and inserts a student inside the caller's transaction. */
export async function addStudent(connection, device, name) {
  const students = await listStudents(connection);
  assertValidName(name, students);
  const student = {
    id: device.createId(),
    name: normalizeName(name),
    archived: false,
    accentIndex: Math.max(-1, ...students.map((other) => other.accentIndex)) + 1,
    createdAt: device.clock.getNow(),
  };
  await insertStudents(connection, [student]);
  return student;
}

/** Saves grade, days and hours for schoolYearId, which defaults to the active year. */
async function saveEnrollment(connection, studentId, { schoolYearId, grade = null, days, hours }) {
  const numbers = parseTargetNumbers({ days, hours });
  assertValid(numbers.errors);
  await saveEnrollments(connection, [
    {
      studentId,
      schoolYearId: schoolYearId ?? findActiveSchoolYear(await listSchoolYears(connection)).id,
      grade,
      daysOverride: numbers.days,
      hoursOverride: numbers.hours,
    },
  ]);
}

export function createStudentService({ database, device, photoMutex }) {
  return {
    list: () => database.read(listStudents),

    create: ({ name, ...enrollment }) =>
      database.transact(async (connection) => {
        const student = await addStudent(connection, device, name);
        await saveEnrollment(connection, student.id, enrollment);
        return student;
      }),

    update: ({ id, name, ...enrollment }) =>
      database.transact(async (connection) => {
        const students = await listStudents(connection);
        requireRecord(
          students.find((student) => student.id === id),
          'students',
          id,
        );
        assertValidName(
          name,
          students.filter((student) => student.id !== id),
        );
        await updateStudent(connection, id, { name: normalizeName(name) });
        await saveEnrollment(connection, id, enrollment);
      }),

    setArchived: ({ id, archived }) =>
      database.transact(async (connection) => {
        if (archived) await assertOtherActiveStudent(connection, id);
        await updateStudent(connection, id, { archived });
      }),

    /** Deletes the student with every lesson, photo and day off. */
    async delete(id) {
      const photos = await database.transact(async (connection) => {
        await assertOtherActiveStudent(connection, id);
        const studentPhotos = await listPhotosOfStudent(connection, id);
        await deleteStudent(connection, id);
        return studentPhotos;
      });
      await photoMutex.runExclusive(() => removePhotoFiles(device.files, photos));
    },
  };
}
