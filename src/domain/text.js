/** Inserts thousands separators into the integer part of a number or a numeric string. */
export function formatNumber(value) {
  return String(value).replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Gives "1 lesson" or "1,200 lessons". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Gives "Ada", "Ada and Ben" or "Ada, Ben and Cora". */
export function formatList(items) {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Counts Unicode code points, as SQLite's length() does. */
export function countCharacters(text) {
  return Array.from(text).length;
}
