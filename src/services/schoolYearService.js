import { listEnrollments, saveEnrollments } from '../db/enrollmentRepository';
import { countEntries } from '../db/entryListQueries';
import {
  activateSchoolYear,
  deleteSchoolYear,
  insertSchoolYears,
  listSchoolYears,
  updateSchoolYear,
} from '../db/schoolYearRepository';
import { findTarget, saveTargets } from '../db/targetRepository';
import { AppError, assertValid, requireRecord } from '../domain/errors';
import { getNextGrade } from '../domain/grades';
import {
  findActiveSchoolYear,
  getNextSchoolYear,
  getSchoolYearErrors,
  getSchoolYearLabel,
} from '../domain/schoolYears';

export async function requireSchoolYear(connection, id) {
  const schoolYears = await listSchoolYears(connection);
  return requireRecord(
    schoolYears.find((schoolYear) => schoolYear.id === id),
    'schoolYears',
    id,
  );
}

/** Validates and inserts an inactive year with the active year's target, in the caller's transaction. */
export async function addSchoolYear(connection, device, { startDate, endDate }) {
  const schoolYears = await listSchoolYears(connection);
  assertValid(getSchoolYearErrors({ startDate, endDate }, schoolYears));
  const label = getSchoolYearLabel({ startDate, endDate });
  const schoolYear = { id: device.createId(), label, startDate, endDate, isActive: false };
  const activeTarget = await findTarget(connection, findActiveSchoolYear(schoolYears).id);
  await insertSchoolYears(connection, [schoolYear]);
  await saveTargets(connection, [
    { ...activeTarget, id: device.createId(), schoolYearId: schoolYear.id },
  ]);
  return schoolYear;
}

/** Copies enrollments one grade up. One that the next year already has only gains a missing grade. */
async function promoteEnrollments(connection, previousYearId, nextYearId) {
  const previousEnrollments = await listEnrollments(connection, previousYearId);
  const nextEnrollments = await listEnrollments(connection, nextYearId);
  const enrollments = previousEnrollments.map((previous) => {
    const next = nextEnrollments.find(({ studentId }) => studentId === previous.studentId);
    const grade = next?.grade ?? getNextGrade(previous.grade);
    return { ...(next ?? previous), schoolYearId: nextYearId, grade };
  });
  await saveEnrollments(connection, enrollments);
}

/** Validates and changes a year's dates inside the caller's transaction. */
export async function changeSchoolYearDates(connection, { id, startDate, endDate }) {
  assertValid(getSchoolYearErrors({ id, startDate, endDate }, await listSchoolYears(connection)));
  const label = getSchoolYearLabel({ startDate, endDate });
  await updateSchoolYear(connection, id, { label, startDate, endDate });
}

export function createSchoolYearService({ database, device }) {
  return {
    list: () => database.read(listSchoolYears),

    create: (range) => database.transact((connection) => addSchoolYear(connection, device, range)),

    update: (fields) =>
      database.transact((connection) => changeSchoolYearDates(connection, fields)),

    /** Counts the year's entries that the new startDate and endDate would exclude. */
    countExcludedEntries: ({ id, startDate, endDate }) =>
      database.read(async (connection) => {
        const current = await requireSchoolYear(connection, id);
        const currentRange = { startDate: current.startDate, endDate: current.endDate };
        const keptRange = {
          startDate: startDate > current.startDate ? startDate : current.startDate,
          endDate: endDate < current.endDate ? endDate : current.endDate,
        };
        const currentCounts = await countEntries(connection, currentRange);
        const keptCounts = await countEntries(connection, keptRange);
        return currentCounts.entryCount - keptCounts.entryCount;
      }),

    activate: (id) =>
      database.transact(async (connection) => {
        await requireSchoolYear(connection, id);
        await activateSchoolYear(connection, id);
      }),

    /** Deletes an inactive year with its target and grades. Its entries stay, in no year. */
    delete: (id) =>
      database.transact(async (connection) => {
        const schoolYear = await requireSchoolYear(connection, id);
        if (schoolYear.isActive) {
          throw new AppError('ACTIVE_SCHOOL_YEAR', `School year ${id} is active`, {
            userMessage: 'Make another year the active one first.',
          });
        }
        await deleteSchoolYear(connection, id);
      }),

    /** Activates the year after the active one, creating it when needed, and promotes grades. */
    rollOver: () =>
      database.transact(async (connection) => {
        const schoolYears = await listSchoolYears(connection);
        const next = getNextSchoolYear(schoolYears);
        const nextYear = next.id ? next : await addSchoolYear(connection, device, next);
        await promoteEnrollments(connection, findActiveSchoolYear(schoolYears).id, nextYear.id);
        await activateSchoolYear(connection, nextYear.id);
        return { ...nextYear, isActive: true };
      }),
  };
}
