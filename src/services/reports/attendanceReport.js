import { formatReportPeriod, getReportBaseName } from '../../domain/reports';
import {
  ATTENDANCE_TITLE,
  renderAttendanceDocument,
} from '../../print/attendance/attendanceDocument';
import { mergeParts, printPart } from './pdfFiles';
import { loadAttendanceReport } from './reportData';

export async function writeReport(job, request) {
  const { database, today, onProgress } = job;
  const report = await database.read((connection) =>
    loadAttendanceReport(connection, request, today),
  );
  const { heading } = report;

  onProgress({ ratio: 0.2, label: 'Laying out the pages' });
  const part = await printPart(job, renderAttendanceDocument(report));

  onProgress({ ratio: 0.8, label: 'Numbering the pages' });
  const file = await mergeParts(job, [part], {
    baseName: getReportBaseName({ ...heading, title: 'Attendance' }),
    studentName: heading.studentName,
    title: `${ATTENDANCE_TITLE} · ${formatReportPeriod(heading)}`,
  });
  return [file];
}
