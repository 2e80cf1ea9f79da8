import { countDaysBetween, formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { getStateNumbers, LEGAL_DISCLAIMER } from '../../domain/targets';
import { formatCount, formatList } from '../../domain/text';
import {
  formatColumnHours,
  renderDocument,
  renderFacts,
  renderMasthead,
  renderSection,
} from '../frame';
import { html } from '../html';
import { renderSubjectTable } from '../subjectTable';
import { renderAbsenceTable } from './absenceTable';
import { renderDailyRecord } from './dailyRecord';
import { ATTENDANCE_STYLES } from './styles';
import { renderTotalsSection } from './totalsSection';
import { renderYearGrid } from './yearGrid';

export const ATTENDANCE_TITLE = 'Attendance and Hours';

const LONG_DATE_PATTERN = 'MMMM d, yyyy';

/** Past either limit the summary is set tighter, so that it stays on the first page. */
const MAX_REGULAR_SUBJECT_COUNT = 12;
const MAX_REGULAR_YEAR_DAY_COUNT = 366;

function isCompact({ heading: { schoolYear }, subjects }) {
  const dayCount = countDaysBetween(schoolYear.startDate, schoolYear.endDate);
  return subjects.length > MAX_REGULAR_SUBJECT_COUNT || dayCount > MAX_REGULAR_YEAR_DAY_COUNT;
}

function renderSubjectSection({ heading, subjects, periodTotals }) {
  const formatPeriodHours = (subject) => formatColumnHours(subject.hours);
  const figures = heading.isWholeYear
    ? [{ label: 'Hours', format: formatPeriodHours }]
    : [
        { label: 'Period', format: formatPeriodHours },
        { label: 'Year', format: (subject) => formatColumnHours(subject.yearHours) },
      ];
  const scope = heading.isWholeYear ? 'in all' : 'this period';
  return renderSection(
    {
      title: 'Hours by subject',
      detail: `${formatColumnHours(periodTotals.hours)} hours ${scope}`,
    },
    renderSubjectTable(subjects, figures),
  );
}

/** Says where each target number comes from, so that the parent's never pass for the state's. */
function renderDisclaimer({ heading, requirement, stateRule }) {
  const stateNumbers = getStateNumbers(stateRule, heading.grade);
  const customMeasures = ['days', 'hours'].filter(
    (measure) => requirement[measure] !== null && requirement[measure] !== stateNumbers[measure],
  );
  const sentences = [
    customMeasures.length > 0 && `The parent set the target for ${formatList(customMeasures)}.`,
    stateRule &&
      `${stateRule.name} rules: ${stateRule.sourceLabel}, checked ${formatDate(stateRule.checkedOn)}.`,
    'This report states the parent’s totals and targets only.',
    LEGAL_DISCLAIMER,
  ];
  return html`<p class="note disclaimer">${sentences.filter(Boolean).join(' ')}</p>`;
}

function renderCertification({ heading, periodTotals, recordEndDate }) {
  const { studentName, parentName, range } = heading;
  const hours = `${formatExactHours(periodTotals.hours)} ${periodTotals.hours === 1 ? 'hour' : 'hours'}`;
  const renderLine = (label, value) =>
    html`<div>
      <p class="value">${value}</p>
      <p class="label">${label}</p>
    </div>`;
  return renderSection(
    { title: 'Parent certification' },
    html`<div class="certification">
      <p class="statement serif">
        I certify that <b>${studentName}</b> received <b>${hours}</b> of instruction on
        <b>${formatCount(periodTotals.dayCount, 'school day')}</b> from
        ${formatDate(range.startDate, LONG_DATE_PATTERN)} through
        ${formatDate(recordEndDate, LONG_DATE_PATTERN)}, and that this record is true to the best of
        my knowledge.
      </p>
      <div class="signatures">
        ${renderLine('Signature of parent or guardian')} ${renderLine('Printed name', parentName)}
        ${renderLine('Date')}
      </div>
    </div>`,
  );
}

/** report is the result of loadAttendanceReport. The first page is complete without the others. */
export function renderAttendanceDocument(report) {
  const summary = [
    renderMasthead(ATTENDANCE_TITLE, report.heading),
    renderFacts(report.heading),
    renderTotalsSection(report),
    renderYearGrid(report),
    html`<div class="unbroken">${renderSubjectSection(report)} ${renderDisclaimer(report)}</div>`,
  ];
  const record = [
    renderDailyRecord(report),
    renderAbsenceTable(report),
    renderCertification(report),
  ];
  return renderDocument(
    ATTENDANCE_STYLES,
    html`<div class="${isCompact(report) && 'compact'}">${summary}</div>
      <div class="new-page">${record}</div>`,
  );
}
