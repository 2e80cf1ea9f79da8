const MAX_EXCERPT_LENGTH = 60;

/** Returns text on one line, shortened to MAX_EXCERPT_LENGTH. */
export function getExcerpt(text) {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function quoteCell(text) {
  return `“${getExcerpt(text)}”`;
}

/** Returns '' for a null columnIndex, and for a row that ends before it. */
export function getCell(row, columnIndex) {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}
