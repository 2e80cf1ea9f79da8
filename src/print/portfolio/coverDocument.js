import { formatDateRange } from '../../domain/dates';
import { formatCount, formatList, formatNumber } from '../../domain/text';
import {
  formatColumnHours,
  renderDocument,
  renderFacts,
  renderMasthead,
  renderSection,
} from '../frame';
import { html } from '../html';
import { renderSubjectTable } from '../subjectTable';
import { PORTFOLIO_STYLES } from './styles';

export const PORTFOLIO_TITLE = 'Portfolio';

/** With more subjects than this, the name takes less space so that the cover stays one page. */
const COMPACT_SUBJECT_COUNT = 14;

const SUBJECT_FIGURES = [
  { label: 'Lessons', format: (subject) => formatNumber(subject.entryCount) },
  { label: 'Hours', format: (subject) => formatColumnHours(subject.hours) },
];

function describeScope({ isPhotosOnly, hasSubjectFilter, subjects }) {
  const lessons = isPhotosOnly ? 'Lessons with work samples' : 'Lessons and work samples';
  return hasSubjectFilter
    ? `${lessons} in ${formatList(subjects.map(({ name }) => name))}`
    : lessons;
}

function renderFigures({ totals, photoCount }) {
  const figures = [
    ['Lessons', formatNumber(totals.entryCount)],
    ['School days', formatNumber(totals.dayCount)],
    ['Hours', formatColumnHours(totals.hours)],
    ['Work samples', formatNumber(photoCount)],
  ];
  return html`<div class="figures">
    ${figures.map(
      ([label, value]) =>
        html`<div>
          <p class="figure">${value}</p>
          <p class="label">${label}</p>
        </div>`,
    )}
  </div>`;
}

function listNotes({ heading, yearTotals, isPhotosOnly, hasSubjectFilter }, volume) {
  return [
    volume.count > 1 && `These figures cover all ${volume.count} volumes.`,
    (isPhotosOnly || hasSubjectFilter) &&
      'This portfolio is a selection, and its figures count only the lessons in it.',
    !heading.isWholeYear &&
      `Year to date, all lessons: ${formatCount(yearTotals.dayCount, 'school day')} and ${formatColumnHours(yearTotals.hours)} hours.`,
  ].filter(Boolean);
}

/** report is the result of loadPortfolioReport; volume is { number, count, range }. */
export function renderCoverDocument(report, volume) {
  const { heading, subjects } = report;
  const notes = listNotes(report, volume);
  return renderDocument(
    PORTFOLIO_STYLES,
    html`${renderMasthead(PORTFOLIO_TITLE, heading)}
      <div class="cover ${subjects.length > COMPACT_SUBJECT_COUNT && 'compact'}">
        <p class="name serif">${heading.studentName}</p>
        <p class="scope">${describeScope(report)}</p>
        ${volume.count > 1 && html`<p class="scope"><b>Volume ${volume.number} of ${volume.count}</b> · ${formatDateRange(volume.range)}</p>`}
      </div>
      ${renderFacts(heading)} ${renderFigures(report)}
      ${renderSection({ title: 'Subjects' }, [
        renderSubjectTable(subjects, SUBJECT_FIGURES),
        notes.length > 0 && html`<p class="note">${notes.join(' ')}</p>`,
      ])}`,
  );
}
