import { ABSENCE_LABELS } from '../../domain/absences';
import { addDaysToDate, formatDate, formatDateRange } from '../../domain/dates';
import { partitionItems } from '../../domain/partition';
import { renderSection } from '../frame';
import { html } from '../html';

const MAX_ROW_COUNT = 30;

/** True when the absences fall on consecutive dates for one reason. */
function isConsecutive(absences) {
  const first = absences[0];
  const last = absences[absences.length - 1];
  return (
    last.reason === first.reason && last.date === addDaysToDate(first.date, absences.length - 1)
  );
}

function renderRow(absences) {
  const startDate = absences[0].date;
  const endDate = absences[absences.length - 1].date;
  return html`<tr>
    <td>
      ${startDate === endDate ? formatDate(startDate) : formatDateRange({ startDate, endDate })}
    </td>
    <td>${ABSENCE_LABELS[absences[0].reason]}</td>
    <td class="number">${absences.length}</td>
  </tr>`;
}

export function renderAbsenceTable({ absences }) {
  const rows = partitionItems(absences, isConsecutive);
  return partitionItems(rows, ({ length }) => length <= MAX_ROW_COUNT).map((tableRows, index) =>
    renderSection(
      {
        title: index === 0 ? 'Days off' : 'Days off, continued',
        detail: 'Not counted as school days',
      },
      html`<table class="daily">
        <thead>
          <tr>
            <th>Dates</th>
            <th>Reason</th>
            <th class="number">Days</th>
          </tr>
        </thead>
        <tbody>
          ${tableRows.map(renderRow)}
        </tbody>
      </table>`,
    ),
  );
}
