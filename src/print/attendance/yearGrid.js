import { ABSENCE_LABELS } from '../../domain/absences';
import { groupItems, sumBy } from '../../domain/collections';
import { formatDate, listDates, toLocalNoon } from '../../domain/dates';
import { isShortDay } from '../../domain/progress';
import { formatColumnHours, renderSection } from '../frame';
import { html } from '../html';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const WEEKEND_DAYS = [0, 6];
const ABSENCE_LETTERS = { sick: 'S', holiday: 'H' };

function renderMark({ isShort = false, isEarlier = false }) {
  return html`<span class="mark ${isShort && 'short'} ${isEarlier && 'earlier'}"></span>`;
}

function buildMarksByDate({ heading, requirement, dailyTotals, absences }) {
  const dayMarks = dailyTotals.map(({ date, hours }) => [
    date,
    renderMark({
      isShort: isShortDay(hours, requirement),
      isEarlier: date < heading.range.startDate,
    }),
  ]);
  const absenceMarks = absences.map(({ date, reason }) => [date, ABSENCE_LETTERS[reason]]);
  return new Map([...dayMarks, ...absenceMarks]);
}

function renderMonthRow(dates, { marksByDate, dailyTotals }) {
  const days = dailyTotals.filter(({ date }) => dates.includes(date));
  const renderCell = (dayOfMonth) => {
    const date = dates.find((each) => Number(each.slice(8)) === dayOfMonth);
    if (!date) return html`<td class="date outside"></td>`;
    const isWeekend = WEEKEND_DAYS.includes(toLocalNoon(date).getDay());
    return html`<td class="date ${isWeekend && 'weekend'}">${marksByDate.get(date)}</td>`;
  };
  return html`<tr>
    <th>${formatDate(dates[0], 'MMM yyyy')}</th>
    ${DAYS_OF_MONTH.map(renderCell)}
    <td class="number">${days.length || '—'}</td>
    <td class="number">
      ${days.length > 0 ? formatColumnHours(sumBy(days, (day) => day.hours)) : '—'}
    </td>
  </tr>`;
}

function renderLegend({ requirement, periodTotals, yearTotals }) {
  const items = [
    [renderMark({}), 'School day'],
    yearTotals.shortDayCount > 0 && [
      renderMark({ isShort: true }),
      `Under ${requirement.minimumDayHours} hours`,
    ],
    yearTotals.dayCount > periodTotals.dayCount && [
      renderMark({ isEarlier: true }),
      'Before this period',
    ],
    [html`<b>${ABSENCE_LETTERS.sick}</b>`, ABSENCE_LABELS.sick],
    [html`<b>${ABSENCE_LETTERS.holiday}</b>`, ABSENCE_LABELS.holiday],
    [html`<span class="weekend"></span>`, 'Weekend'],
  ].filter(Boolean);
  return html`<p class="note legend">
    ${items.map(([mark, label]) => html`<span>${mark} ${label}</span>`)}
  </p>`;
}

/** One row for each month of the school year, filled up to the end of the report's range. */
export function renderYearGrid(report) {
  const { heading, dailyTotals, yearTotals, recordEndDate } = report;
  const { startDate, endDate } = heading.schoolYear;
  const months = [
    ...groupItems(listDates(startDate, endDate), (date) => date.slice(0, 7)).values(),
  ];
  const marksByDate = buildMarksByDate(report);
  const totalLabel =
    recordEndDate === endDate ? 'Total' : `Year to date, through ${formatDate(recordEndDate)}`;
  return renderSection(
    { title: 'Year at a glance' },
    html`<table class="grid">
        <thead>
          <tr>
            <th class="month">Month</th>
            ${DAYS_OF_MONTH.map((dayOfMonth) => html`<th class="date">${dayOfMonth}</th>`)}
            <th class="number days">Days</th>
            <th class="number hours">Hours</th>
          </tr>
        </thead>
        <tbody>
          ${months.map((dates) => renderMonthRow(dates, { marksByDate, dailyTotals }))}
          <tr class="total">
            <th colspan="${DAYS_OF_MONTH.length + 1}">${totalLabel}</th>
            <td class="number">${yearTotals.dayCount}</td>
            <td class="number">${formatColumnHours(yearTotals.hours)}</td>
          </tr>
        </tbody>
      </table>
      ${renderLegend(report)}`,
  );
}
