import { formatExactHours } from '../../domain/hours';
import { countFullDays, getProgressRatio } from '../../domain/progress';
import { formatCount, formatNumber } from '../../domain/text';
import { formatColumnHours, renderSection } from '../frame';
import { html } from '../html';

function listMeasureRows({ days, hours, minimumDayHours, coreHours, coreHoursAtHome }) {
  const hasMinimum = minimumDayHours !== null;
  const dayMeasures = [
    {
      label: 'School days',
      getTotal: (totals) => totals.dayCount,
      required: hasMinimum ? null : days,
    },
    hasMinimum && {
      label: `Days of ${minimumDayHours} hours or more`,
      getTotal: countFullDays,
      required: days,
    },
  ];
  const hourMeasures = [
    { label: 'Hours of instruction', getTotal: (totals) => totals.hours, required: hours },
    coreHours !== null && {
      label: 'Core hours',
      getTotal: (totals) => totals.coreHours,
      required: coreHours,
    },
    coreHoursAtHome !== null && {
      label: 'Core hours at home',
      getTotal: (totals) => totals.coreHoursAtHome,
      required: coreHoursAtHome,
    },
  ];
  return [
    ...dayMeasures.filter(Boolean).map((measure) => ({ ...measure, format: formatNumber })),
    ...hourMeasures.filter(Boolean).map((measure) => ({ ...measure, format: formatColumnHours })),
  ];
}

function renderTargetCells(total, { required, format }) {
  if (required === null)
    return html`<td class="number">—</td>
      <td class="number">—</td>
      <td></td>`;
  const percent = Math.floor(getProgressRatio(total, required) * 100);
  return html`<td class="number">${format(required)}</td>
    <td class="number">${total >= required ? 'Reached' : format(required - total)}</td>
    <td class="progress">
      <div class="bar"><div style="width: ${percent}%"></div></div>
    </td>`;
}

function listNotes({ requirement, yearTotals, absences, subjects }) {
  const { days, hours, isEitherEnough, minimumDayHours } = requirement;
  const { shortDayCount } = yearTotals;
  const coreSubjectNames = subjects.filter(({ isCore }) => isCore).map(({ name }) => name);
  const countAbsences = (reason) => absences.filter((absence) => absence.reason === reason).length;
  const absenceCounts = [
    countAbsences('sick') > 0 && formatCount(countAbsences('sick'), 'sick day'),
    countAbsences('holiday') > 0 && formatCount(countAbsences('holiday'), 'holiday'),
  ].filter(Boolean);
  return [
    'A school day is a date with at least one lesson.',
    isEitherEnough && `Either ${days} days or ${formatExactHours(hours)} hours meets the target.`,
    shortDayCount > 0 &&
      `${formatCount(shortDayCount, 'school day is', 'school days are')} shorter than ${minimumDayHours} hours; a shorter day does not count toward the days target.`,
    requirement.coreHours !== null &&
      `Core subjects: ${coreSubjectNames.join(', ') || 'none logged'}.`,
    absenceCounts.length > 0 &&
      `Days off in this report, not counted: ${absenceCounts.join(' and ')}.`,
  ].filter(Boolean);
}

function describeStatus({ heading, isReached, recordEndDate }) {
  if (isReached) return 'Target reached';
  const isFinal = recordEndDate === heading.schoolYear.endDate;
  return isFinal ? 'Target not reached' : 'Target not reached yet';
}

export function renderTotalsSection(report) {
  const { heading, requirement, periodTotals, yearTotals } = report;
  const measures = listMeasureRows(requirement);
  const hasTarget = measures.some(({ required }) => required !== null);
  const columns = heading.isWholeYear
    ? [{ label: 'Total', totals: yearTotals }]
    : [
        { label: 'This period', totals: periodTotals },
        { label: 'Year to date', totals: yearTotals },
      ];
  const renderRow = (measure) =>
    html`<tr>
      <th>${measure.label}</th>
      ${columns.map(({ totals }) => html`<td class="number figure">${measure.format(measure.getTotal(totals))}</td>`)}
      ${hasTarget && renderTargetCells(measure.getTotal(yearTotals), measure)}
    </tr>`;
  return renderSection(
    {
      title: 'Totals',
      detail: html`<b>${hasTarget ? describeStatus(report) : 'No target set'}</b>`,
    },
    html`<table class="totals">
        <thead>
          <tr>
            <th>Measure</th>
            ${columns.map(({ label }) => html`<th class="number">${label}</th>`)}
            ${
              hasTarget &&
              html`<th class="number">Year target</th>
                <th class="number">Remaining</th>
                <th class="progress">Progress</th>`
            }
          </tr>
        </thead>
        <tbody>
          ${measures.map(renderRow)}
        </tbody>
      </table>
      <p class="note">${listNotes(report).join(' ')}</p>`,
  );
}
