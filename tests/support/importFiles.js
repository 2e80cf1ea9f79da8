import { matchColumns, parseRows, readTable } from '../../src/domain/import';

export const CSV_HEADER = 'date,student,subject,hours,notes';

/** Parses lines as a file on 2027-01-21, with the proposed columns. */
export function parseLines(lines, options) {
  const table = readTable(Buffer.from(lines.join('\n')));
  return parseRows(table, { columns: matchColumns(table), today: '2027-01-21', ...options });
}

/** Returns the userMessage of the error that action throws. */
export function getRefusalMessage(action) {
  try {
    action();
  } catch (error) {
    return error.userMessage;
  }
  throw new Error('action did not throw');
}

/** Writes content, which is text or bytes, where the document picker would, and returns its URI. */
export async function writePickedFile({ device: { files } }, content) {
  const uri = files.resolveCache('DocumentPicker/lessons.csv');
  await files.writeBytes(uri, Buffer.from(content));
  return uri;
}
