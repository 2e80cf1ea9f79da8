import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { calculatePace } from '../../domain/pace';
import { listMeasures } from '../../domain/progress';
import { formatCount } from '../../domain/text';

const EMPTY_CAPTIONS = {
  days: 'Any day with a lesson counts',
  hours: 'Type the hours, or let the timer count them',
  coreHours: 'Lessons in subjects marked Core',
  coreHoursAtHome: 'Core lessons not marked Away from home',
};

// A no-break space keeps the month and the day on one line.
const DATE_PATTERN = 'MMM\u00a0d';

const MEASURE_LABELS = {
  days: 'days',
  hours: 'hours',
  coreHours: 'core hours',
  coreHoursAtHome: 'core hours at home',
};

const CORE_MEASURE_NAMES = ['coreHours', 'coreHoursAtHome'];

function describeCombinedMeasure(name, { studentProgresses, progress }) {
  if (name === 'days') return 'Days on which anyone had a lesson';
  const summands = progress.requirement.hours === null ? 'hours' : 'hours and targets';
  return `${studentProgresses.length} students’ ${summands}, added up`;
}

function describeProjection({ name, finishDate, weeklyAmount }, schoolYear) {
  if (finishDate) return `on pace to finish ${formatDate(finishDate, DATE_PATTERN)}`;
  if (weeklyAmount === null) return `the year ends ${formatDate(schoolYear.endDate, DATE_PATTERN)}`;
  const amount = name === 'days' ? formatCount(weeklyAmount, 'day') : `${weeklyAmount} h`;
  return `about ${amount} a week gets you there`;
}

function describeRemainder({ name, total, required }, totals) {
  const remainder = required - total;
  if (name !== 'days') return `${formatExactHours(remainder)} h`;
  return formatCount(remainder, totals.shortDayCount > 0 ? 'full day' : 'day');
}

/** In a state with core hours, enough hours in all are not yet enough for the year. */
function describeMetMeasure(name, measures) {
  const unmetCoreMeasure = measures.find(
    (measure) => CORE_MEASURE_NAMES.includes(measure.name) && measure.total < measure.required,
  );
  if (name === 'hours' && unmetCoreMeasure) {
    return `Enough hours in all, but too few ${MEASURE_LABELS[unmetCoreMeasure.name]}`;
  }
  return `Enough ${MEASURE_LABELS[name]} for the year`;
}

function describeStudentMeasure(name, { progress, schoolYear }, today) {
  const { totals, requirement, isReached } = progress;
  const measures = listMeasures(totals, requirement);
  const measure = measures.find((each) => each.name === name);
  if (!measure) return `No target for ${name} this year`;
  if (measure.total >= measure.required) return describeMetMeasure(name, measures);
  if (isReached) return `Not needed: the ${name === 'days' ? 'hours' : 'days'} meet the target`;

  const remainder = describeRemainder(measure, totals);
  if (today > schoolYear.endDate) return `The year ended ${remainder} short`;
  const pace = calculatePace(progress, schoolYear, today);
  if (!pace) return `${remainder} to go`;
  const projection = pace.projections.find((each) => each.name === name);
  return `${remainder} to go · ${describeProjection(projection, schoolYear)}`;
}

/** Returns the caption of the measure called name, for a view from useViewedProgress. */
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
  const lateNames = pace.projections
    .filter(({ finishDate }) => !finishDate)
    .map(({ name }) => name);
  const isBehindOnBoth = lateNames.includes('days') && lateNames.includes('hours');
  const label = isBehindOnBoth ? 'days and hours' : MEASURE_LABELS[lateNames[0]];
  return { label: `Behind on ${label}`, accent: 'amber' };
}
