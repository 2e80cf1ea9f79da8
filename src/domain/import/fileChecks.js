import { AppError } from '../errors';
import { formatNumber } from '../text';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_ROW_COUNT,
} from './limits';

function createRefusal(message, userMessage) {
  return new AppError('UNREADABLE_FILE', message, { userMessage });
}

export function assertFileSize(byteCount) {
  if (byteCount <= MAX_FILE_MEGABYTES * 1024 * 1024) return;
  throw createRefusal(
    `byteCount ${byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`,
    `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files, such as one for each year.`,
  );
}

export function createEncodingRefusal() {
  return createRefusal(
    'bytes are not UTF-8 text',
    'This file isn’t UTF-8 text. It may be a workbook, or a CSV in another encoding. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
  );
}

export function createEmptyRefusal() {
  return createRefusal(
    'The file has no data row',
    'This file has no lessons. It needs a row of column names, then one row for each lesson.',
  );
}

export function createSecondHeaderRefusal(lineNumber) {
  return createRefusal(
    `A different header is at lineNumber ${lineNumber}`,
    `Line ${formatNumber(lineNumber)} starts a second table with different columns. Give both tables the same columns, or save each as its own file.`,
  );
}

export function assertRowCount(rowCount) {
  if (rowCount === 0) throw createEmptyRefusal();
  if (rowCount <= MAX_ROW_COUNT) return;
  throw createRefusal(
    `rowCount exceeds ${MAX_ROW_COUNT}`,
    `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files, such as one for each year.`,
  );
}

export function assertReadableRow({ lineNumber, cells, hasQuoteError }) {
  if (hasQuoteError) {
    throw createRefusal(
      `Malformed quotes at lineNumber ${lineNumber}`,
      `Line ${formatNumber(lineNumber)} has a quotation mark that isn’t closed at the end of its cell, so the rows after it can’t be told apart. Fix that line, or save the file again from a spreadsheet app.`,
    );
  }
  if (cells.length > MAX_COLUMN_COUNT) {
    throw createRefusal(
      `columnCount ${cells.length} exceeds ${MAX_COLUMN_COUNT}`,
      `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones that you don’t need.`,
    );
  }
}

/** Scans text before it is parsed, which is far slower for each line and cell. */
export function assertLineLimits(text) {
  for (let start = 0, lineNumber = 1; start < text.length; lineNumber += 1) {
    const newlineIndex = text.indexOf('\n', start);
    const end = newlineIndex === -1 ? text.length : newlineIndex;
    if (end - start > MAX_LINE_LENGTH) {
      throw createRefusal(
        `lineNumber ${lineNumber} is longer than ${MAX_LINE_LENGTH}`,
        `Line ${formatNumber(lineNumber)} has more than ${formatNumber(MAX_LINE_LENGTH)} characters. Check that this is a CSV file with one lesson on each row.`,
      );
    }
    if (lineNumber > MAX_LINE_COUNT) {
      throw createRefusal(
        `lineCount exceeds ${MAX_LINE_COUNT}`,
        `This file has more than ${formatNumber(MAX_LINE_COUNT)} lines. Delete its empty rows, or split it into smaller files.`,
      );
    }
    start = end + 1;
  }
}
