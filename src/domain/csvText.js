// A spreadsheet evaluates a cell that starts with one of these characters. Apostrophes before them
// match too, so that text which already looks escaped is escaped again and survives unescapeCell.
const FORMULA_PATTERN = /^'*(\s*[=+\-@]|[\t\r])/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeCell(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of escapeCell; returns any other text unchanged. */
export function unescapeCell(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
