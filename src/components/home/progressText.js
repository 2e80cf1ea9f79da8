import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { calculatePace } from '../../domain/pace';
import { listMeasures } from '../../domain/progress';
import { formatCount } from '../../domain/text';

const EMPTY_CAPTIONS = {
  days: 'Any day with a lesson counts',
  hours: 'Type the hours, or let the timer count them',
};

const MEASURE_LABELS = {
  days: 'days',
  hours: 'hours',
  coreHours: 'core hours',
  coreHoursAtHome: 'core hours at home',
};

function describeCombinedMeasure(name, { studentProgresses, progress }) {
  if (name === 'days') return 'Days on which anyone had a lesson';
  const summands = progress.requirement.hours === null ? 'hours' : 'hours and targets';
  return `${studentProgresses.length} students’ ${summands}, added up`;
}

function describeProjection({ name, finishDate, weeklyAmount }, schoolYear) {
  if (finishDate) return `on pace to finish ${formatDate(finishDate, 'MMM d')}`;
  if (weeklyAmount === null) return `the year ends ${formatDate(schoolYear.endDate, 'MMM d')}`;
  const amount = name === 'days' ? formatCount(weeklyAmount, 'day') : `${weeklyAmount} h`;
  return `about ${amount} a week gets you there`;
}

function describeRemainder({ name, total, required }, totals) {
  const remainder = required - total;
  if (name !== 'days') return `${formatExactHours(remainder)} h`;
  return formatCount(remainder, totals.shortDayCount > 0 ? 'full day' : 'day');
}

function describeStudentMeasure(name, { progress, schoolYear }, today) {
  const { totals, requirement, isReached } = progress;
  const measure = listMeasures(totals, requirement).find((each) => each.name === name);
  if (!measure) return `No target for ${name} this year`;
  if (measure.total >= measure.required) return `Enough ${name} for the year`;
  if (isReached) return `Not needed: the ${name === 'days' ? 'hours' : 'days'} meet the target`;

  const remainder = describeRemainder(measure, totals);
  if (today > schoolYear.endDate) return `The year ended ${remainder} short`;
  const pace = calculatePace(progress, schoolYear, today);
  if (!pace) return `${remainder} to go`;
  const projection = pace.projections.find((each) => each.name === name);
  return `${remainder} to go · ${describeProjection(projection, schoolYear)}`;
}

/** Returns the caption of the "days" or "hours" tile for a view from useViewedProgress. */
export function describeMeasure(name, view, today) {
  if (view.progress.totals.entryCount === 0) return EMPTY_CAPTIONS[name];
  return view.student
    ? describeStudentMeasure(name, view, today)
    : describeCombinedMeasure(name, view);
}

/** Returns the props of the Badge beside a student under All, or null when there is no status. */
export function getStatusBadge(studentProgress, schoolYear, today) {
  if (studentProgress.isReached) {
    return { label: 'Target reached', icon: 'checkmark', accent: 'green' };
  }
  if (studentProgress.student.archived) return { label: 'Archived', accent: 'slate' };
  const pace = calculatePace(studentProgress, schoolYear, today);
  if (!pace) return null;
  if (pace.isOnPace) return { label: 'On pace', accent: 'green' };
  const names = pace.projections.filter((each) => !each.finishDate).map((each) => each.name);
  const isBehindOnBoth = names.includes('days') && names.includes('hours');
  const label = isBehindOnBoth ? 'days and hours' : MEASURE_LABELS[names[0]];
  return { label: `Behind on ${label}`, accent: 'amber' };
}
