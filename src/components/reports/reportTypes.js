import { formatCount } from '../../domain/text';

/** formatSize takes the result of services.reports.getSummary. */
export const REPORT_TYPES = [
  {
    type: 'attendance',
    title: 'Attendance and hours',
    format: 'PDF',
    icon: 'ribbon',
    accent: 'blue',
    formatSize: ({ dayCount }) => `${formatCount(dayCount, 'day')}, ready to sign`,
    contentsTitle: 'Inside the attendance report',
    contents: [
      'Totals, target and hours by subject',
      'A calendar and a row for each school day',
      'A statement for you to sign and date',
    ],
  },
  {
    type: 'portfolio',
    title: 'Portfolio',
    format: 'PDF',
    icon: 'images',
    accent: 'violet',
    formatSize: ({ portfolio: { entryCount, photoCount } }) =>
      photoCount === 0
        ? formatCount(entryCount, 'lesson')
        : `${formatCount(entryCount, 'lesson')} and ${formatCount(photoCount, 'photo')}`,
    contentsTitle: 'Inside the portfolio',
    contents: ['A cover with a summary', 'Lessons in date order, with notes and photos'],
  },
  {
    type: 'csv',
    title: 'Spreadsheet',
    format: 'CSV',
    icon: 'grid',
    accent: 'teal',
    formatSize: ({ entryCount }) => `${formatCount(entryCount, 'row')}, one for each lesson`,
    contentsTitle: 'Inside the spreadsheet',
    contents: [
      'Date, student, subject, hours and notes',
      'Opens in Excel, Numbers or Google Sheets',
    ],
  },
];
