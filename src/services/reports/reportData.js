import { listEffectiveAbsences } from '../../db/absenceRepository';
import { listEntries } from '../../db/entryListQueries';
import { listDailyTotals, listSubjectTotals } from '../../db/entryTotalsQueries';
import { getSettings } from '../../db/settingsRepository';
import { listSubjects } from '../../db/subjectRepository';
import { groupItems, sumBy } from '../../domain/collections';
import { requireRecord } from '../../domain/errors';
import { calculateTotals } from '../../domain/progress';
import { getReportFilter, isWholeYear } from '../../domain/reports';
import { loadProgress } from '../progressService';

/** Loads the heading of a PDF, and the student's progress up to the end of the range. */
async function loadReportHeading(connection, { schoolYearId, studentId, range }, today) {
  const { schoolYear, target, students } = await loadProgress(connection, {
    schoolYearId,
    endDate: range.endDate,
  });
  const progress = requireRecord(
    students.find(({ student }) => student.id === studentId),
    'students',
    studentId,
  );
  const { parentName, schoolName } = await getSettings(connection);
  const heading = {
    studentName: progress.student.name,
    grade: progress.grade,
    stateName: target.stateRule?.name ?? null,
    parentName,
    schoolName,
    schoolYear,
    range,
    isWholeYear: isWholeYear(range, schoolYear),
    preparedOn: today,
  };
  return { heading, progress, stateRule: target.stateRule };
}

/** Lists the school days in range, numbered from the start of the year, each with its subjects. */
async function listReportDays(connection, filter, dailyTotals) {
  const entriesByDate = groupItems(await listEntries(connection, filter), (entry) => entry.date);
  const listDaySubjects = (date) =>
    [...groupItems(entriesByDate.get(date), (entry) => entry.subject.name)].map(
      ([name, entries]) => ({
        name,
        hours: sumBy(entries, (entry) => entry.hours),
      }),
    );
  return dailyTotals
    .map((day, index) => ({ ...day, dayNumber: index + 1 }))
    .filter(({ date }) => date >= filter.startDate)
    .map((day) => ({ ...day, subjects: listDaySubjects(day.date) }));
}

/** Lists each subject taught in the year to date, by descending hours within the range. */
async function listReportSubjects(connection, filter, schoolYear) {
  const periodTotals = await listSubjectTotals(connection, filter);
  const yearTotals = await listSubjectTotals(connection, {
    ...filter,
    startDate: schoolYear.startDate,
  });
  const coreIds = (await listSubjects(connection))
    .filter(({ isCore }) => isCore)
    .map(({ id }) => id);
  return yearTotals
    .map(({ subjectId, name, hours }) => ({
      name,
      isCore: coreIds.includes(subjectId),
      hours: periodTotals.find((total) => total.subjectId === subjectId)?.hours ?? 0,
      yearHours: hours,
    }))
    .sort((left, right) => right.hours - left.hours);
}

/** The range of request must hold at least one entry. */
export async function loadAttendanceReport(connection, request, today) {
  const { heading, progress, stateRule } = await loadReportHeading(connection, request, today);
  const { requirement, dailyTotals, totals, isReached } = progress;
  const { studentId, range } = request;
  const filter = getReportFilter({ studentId, range });
  const days = await listReportDays(connection, filter, dailyTotals);

  // The parent certifies no future date, but travel can put the last lesson after today.
  const lastSchoolDate = days[days.length - 1].date;
  const latestDate = lastSchoolDate > today ? lastSchoolDate : today;
  const recordEndDate = latestDate < range.endDate ? latestDate : range.endDate;
  const absences = await listEffectiveAbsences(connection, { ...range, endDate: recordEndDate });
  return {
    heading,
    stateRule,
    requirement,
    isReached,
    dailyTotals,
    days,
    recordEndDate,
    yearTotals: totals,
    periodTotals: calculateTotals(days, requirement),
    subjects: await listReportSubjects(connection, filter, heading.schoolYear),
    absences: absences.filter((absence) => absence.studentId === studentId),
  };
}

export async function loadPortfolioReport(connection, request, today) {
  const { heading, progress } = await loadReportHeading(connection, request, today);
  const filter = getReportFilter(request);
  const entries = await listEntries(connection, filter);
  return {
    heading,
    entries,
    isPhotosOnly: filter.hasPhotos,
    hasSubjectFilter: Boolean(filter.subjectIds),
    photoCount: sumBy(entries, (entry) => entry.photos.length),
    totals: calculateTotals(await listDailyTotals(connection, filter), progress.requirement),
    yearTotals: progress.totals,
    subjects: await listSubjectTotals(connection, filter),
  };
}
