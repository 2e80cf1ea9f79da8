import { partitionItems } from '../domain/partition';
import { html } from './html';

const SINGLE_COLUMN_LIMIT = 3;
const DENSE_THRESHOLD = 14;

function countColumns(subjectCount) {
  if (subjectCount <= SINGLE_COLUMN_LIMIT) return 1;
  return subjectCount > DENSE_THRESHOLD ? 3 : 2;
}

/**
 * Lists subjects down two or three columns, so that a long list fits the first page. A figure is
 * { label, format(subject) } and adds one column of numbers.
 */
export function renderSubjectTable(subjects, figures) {
  const rowCount = Math.ceil(subjects.length / countColumns(subjects.length));
  const columns = partitionItems(subjects, (column) => column.length <= rowCount);
  const className = subjects.length > DENSE_THRESHOLD ? 'subjects dense' : 'subjects';
  const renderRow = (subject) =>
    html`<tr>
      <td>${subject.name}</td>
      ${figures.map(({ format }) => html`<td class="number">${format(subject)}</td>`)}
    </tr>`;
  const renderColumn = (column) =>
    html`<table class="${className}">
      <thead>
        <tr>
          <th>Subject</th>
          ${figures.map(({ label }) => html`<th class="number">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${column.map(renderRow)}
      </tbody>
    </table>`;
  return html`<div class="columns">${columns.map(renderColumn)}</div>`;
}
