import Papa from 'papaparse';

import { countNamedFields } from './columns';
import { hasDateShape } from './dateParts';
import {
  assertLineLimits,
  assertReadableRow,
  assertRowCount,
  createEmptyRefusal,
  createEncodingRefusal,
} from './fileChecks';
import { MAX_ROW_COUNT } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingRefusal();
  }
}

/** papaparse takes a quote as literal text when a space precedes it, as in `Math, "p. 1, 2"`. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Returns up to maxRowCount non-empty rows as { lineNumber, cells, hasQuoteError }. */
function splitRows(text, delimiter, maxRowCount) {
  const rows = [];
  let lineNumber = 1;
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ lineNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
      lineNumber += data.join('').split('\n').length;
    },
  });
  return rows;
}

/**
 * Finds the delimiter and the first row that name the most fields. papaparse's own detection counts
 * delimiters, which title rows and decimal commas mislead. Without known names, the widest row wins.
 */
function findHeader(text) {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT).map(({ cells }, rowIndex) => ({
      delimiter,
      rowIndex,
      fieldCount: cells.some(hasDateShape) ? 0 : countNamedFields(cells),
      cellCount: cells.filter(Boolean).length,
    })),
  );
  const named = candidates.filter(({ fieldCount }) => fieldCount >= 2);
  if (named.length > 0) return named.sort((left, right) => right.fieldCount - left.fieldCount)[0];
  return candidates.sort((left, right) => right.cellCount - left.cellCount)[0];
}

/**
 * Reads CSV bytes into { headers, headerLineNumber, rows }. rows holds every other non-empty row as
 * { lineNumber, cells }. A file without a header row has empty headers and headerLineNumber 0.
 */
export function readTable(bytes) {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200B\uFEFF]/g, '');
  if (text.includes('\0')) throw createEncodingRefusal();
  assertLineLimits(text);

  const header = findHeader(text);
  if (!header) throw createEmptyRefusal();
  const rows = splitRows(text, header.delimiter, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1);
  rows.forEach(assertReadableRow);

  const { cells, lineNumber } = rows[header.rowIndex];
  const hasHeader = !cells.some(hasDateShape);
  if (hasHeader) rows.splice(header.rowIndex, 1);
  assertRowCount(rows.length - header.rowIndex);
  if (hasHeader) return { headers: cells, headerLineNumber: lineNumber, rows };
  return { headers: cells.map(() => ''), headerLineNumber: 0, rows };
}
