// WebKit neither repeats a table's header nor keeps its rows whole, so every table here is short
// enough for one page and has its own header.
import { groupItems, sumBy } from '../../domain/collections';
import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { partitionItems } from '../../domain/partition';
import { isShortDay } from '../../domain/progress';
import { formatCount } from '../../domain/text';
import { formatColumnHours, renderSection } from '../frame';
import { html } from '../html';

const MAX_TABLE_LINE_COUNT = 50;

const HOURS_COLUMN = { label: 'Hours', key: 'hours', className: 'hours' };
const CORE_COLUMNS = [
  { label: 'Core', key: 'coreHours', className: 'hours' },
  { label: 'Core at home', key: 'coreHoursAtHome', className: 'core-at-home' },
];

// lineLength is fewer characters than fit the subjects column, so that line counts err high.
const PLAIN_LAYOUT = { columns: [HOURS_COLUMN], lineLength: 70 };
const CORE_LAYOUT = { columns: [HOURS_COLUMN, ...CORE_COLUMNS], lineLength: 46 };

function formatSubjects({ subjects }) {
  return subjects.map(({ name, hours }) => `${name}\u00a0(${formatExactHours(hours)})`).join(', ');
}

function countLines(days, { lineLength }) {
  return sumBy(days, (day) => Math.ceil(formatSubjects(day).length / lineLength));
}

function renderDayRow(day, { columns, requirement }) {
  return html`<tr>
    <td>${formatDate(day.date, 'EEE, MMM d')}</td>
    <td class="number">${day.dayNumber}</td>
    ${columns.map(({ key }) => html`<td class="number">${formatColumnHours(day[key])}</td>`)}
    <td class="day-subjects">
      ${formatSubjects(day)}${isShortDay(day.hours, requirement) && html` · <i>short day</i>`}
    </td>
  </tr>`;
}

function renderSubtotalRow(days, { columns, isWholeYear }) {
  return html`<tr class="total">
    <th colspan="2">${formatDate(days[0].date, 'MMMM')} total</th>
    ${columns.map(({ key }) => html`<td class="number">${formatColumnHours(sumBy(days, (day) => day[key]))}</td>`)}
    <td class="day-subjects">
      ${formatCount(days.length, 'school day')}${!isWholeYear && ' in this period'}
    </td>
  </tr>`;
}

function renderMonth(monthDays, layout) {
  const monthName = formatDate(monthDays[0].date, 'MMMM yyyy');
  const tables = partitionItems(
    monthDays,
    (days) => countLines(days, layout) <= MAX_TABLE_LINE_COUNT,
  );
  return tables.map((days, index) =>
    renderSection(
      { title: index === 0 ? monthName : `${monthName}, continued` },
      html`<table class="daily">
        <thead>
          <tr>
            <th class="day-date">Date</th>
            <th class="number day-number">Day</th>
            ${layout.columns.map(({ label, className }) => html`<th class="number ${className}">${label}</th>`)}
            <th class="day-subjects">Subjects (hours)</th>
          </tr>
        </thead>
        <tbody>
          ${days.map((day) => renderDayRow(day, layout))}
          ${index === tables.length - 1 && renderSubtotalRow(monthDays, layout)}
        </tbody>
      </table>`,
    ),
  );
}

/** One row for each school day of the range, by month. */
export function renderDailyRecord({ heading, days, requirement }) {
  const layout = {
    ...(requirement.coreHours === null ? PLAIN_LAYOUT : CORE_LAYOUT),
    requirement,
    isWholeYear: heading.isWholeYear,
  };
  const months = [...groupItems(days, (day) => day.date.slice(0, 7)).values()];
  return months.map((monthDays) => renderMonth(monthDays, layout));
}
