import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { getExcerpt } from '../../domain/import/cellText';
import { isLongEntry, LONG_ENTRY_HOURS } from '../../domain/import/limits';

function describeEntry({ date, student, subject, hours, notes }) {
  return {
    title: `${student} · ${subject} · ${formatExactHours(hours)} h`,
    detail: [formatDate(date), getExcerpt(notes)].filter(Boolean).join(' · '),
  };
}

function describeRoundedEntry({ date, student, subject, hours, roundedFrom }) {
  return {
    title: `${roundedFrom} becomes ${formatExactHours(hours)} h`,
    detail: `${formatDate(date)} · ${student} · ${subject}`,
  };
}

function describeUnusedRow({ reason, excerpt }) {
  return { title: reason, detail: excerpt };
}

/** The groups of a preview's rows. describeRow returns { title, detail }. */
export const ROW_LISTS = {
  rejected: {
    title: 'Can’t be imported',
    icon: 'alert-circle',
    accent: 'red',
    getRows: (preview) => preview.rejectedRows,
    describeRow: describeUnusedRow,
  },
  added: {
    title: 'New lessons',
    icon: 'add-circle',
    accent: 'blue',
    getRows: (preview) => preview.newEntries,
    describeRow: describeEntry,
  },
  rounded: {
    title: 'Rounded hours',
    subtitle: 'To the nearest quarter hour',
    icon: 'time',
    accent: 'amber',
    getRows: (preview) => preview.newEntries.filter((entry) => entry.roundedFrom),
    describeRow: describeRoundedEntry,
  },
  long: {
    title: `Over ${LONG_ENTRY_HOURS} hours`,
    subtitle: 'Imported as written',
    icon: 'hourglass',
    accent: 'amber',
    getRows: (preview) => preview.newEntries.filter(isLongEntry),
    describeRow: describeEntry,
  },
  present: {
    title: 'Already in Hearthbook',
    subtitle: 'Not added again',
    icon: 'checkmark-done',
    accent: 'green',
    getRows: (preview) => preview.presentEntries,
    describeRow: describeEntry,
  },
  skipped: {
    title: 'Titles and totals',
    subtitle: 'Not lessons, so left out',
    icon: 'remove-circle',
    accent: 'slate',
    getRows: (preview) => preview.skippedRows,
    describeRow: describeUnusedRow,
  },
};
