import { getCell, getExcerpt } from '../../domain/import/cellText';

/** The ListRow props of each field that a column can be matched to. */
export const COLUMN_FIELDS = {
  date: { title: 'Date', icon: 'calendar', accent: 'green' },
  student: { title: 'Student', icon: 'person', accent: 'indigo' },
  subject: { title: 'Subject', icon: 'library', accent: 'violet' },
  hours: { title: 'Hours', icon: 'time', accent: 'blue' },
  minutes: { title: 'Minutes', icon: 'timer', accent: 'sky' },
  notes: { title: 'Notes', icon: 'document-text', accent: 'teal' },
};

/** Lists { index, name, example } for each column that has a header or a value. */
export function listFileColumns({ headers, headerLineNumber, rows }) {
  return headers.flatMap((header, index) => {
    const row = rows.find((each) => each.lineNumber > headerLineNumber && getCell(each, index));
    if (!header && !row) return [];
    const name = getExcerpt(header) || `Column ${index + 1}`;
    return [{ index, name, example: row ? getExcerpt(row.cells[index]) : null }];
  });
}

/** Matches field to columnIndex, which leaves the field that had it. */
export function assignColumn(columns, field, columnIndex) {
  const previousField = Object.keys(columns).find((key) => columns[key] === columnIndex);
  return { ...columns, ...(previousField && { [previousField]: null }), [field]: columnIndex };
}
