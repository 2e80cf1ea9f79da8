import { addMonthsToDate, formatDate } from '../dates';
import { AppError } from '../errors';
import { formatNumber } from '../text';
import { quoteCell } from './cellText';
import { joinDate, splitDate } from './dateParts';
import { MIN_YEAR } from './limits';

function describeCell({ text, lineNumber }) {
  return `${quoteCell(text)} on line ${formatNumber(lineNumber)}`;
}

/**
 * Decides how dates such as 9/1/2026 are read, from cells of { text, lineNumber }. Returns null when
 * there are none, or { order, isCertain, example }. dateOrder applies when no date proves an order.
 */
export function resolveDateOrder(cells, { dateOrder: chosenOrder, schoolYear }) {
  const candidates = cells.flatMap((cell) => {
    const parts = splitDate(cell.text);
    if (!parts?.separator) return [];
    const monthFirst = joinDate(parts, 'monthFirst', schoolYear);
    const dayFirst = joinDate(parts, 'dayFirst', schoolYear);
    return monthFirst === dayFirst ? [] : [{ ...cell, ...parts, monthFirst, dayFirst }];
  });
  if (candidates.length === 0) return null;
  const toResult = (order, isCertain, cell) => ({
    order,
    isCertain,
    example: { text: cell.text, date: cell[order] },
  });

  const monthFirstCell = candidates.find((cell) => !cell.dayFirst);
  const dayFirstCell = candidates.find((cell) => !cell.monthFirst);
  if (monthFirstCell && dayFirstCell) {
    throw new AppError('MIXED_DATE_ORDER', 'The date column holds both orders', {
      userMessage: `${describeCell(monthFirstCell)} has the month first, but ${describeCell(dayFirstCell)} has the day first. Write all dates the same way, then choose the file again.`,
    });
  }
  if (monthFirstCell) return toResult('monthFirst', true, monthFirstCell);
  if (dayFirstCell) return toResult('dayFirst', true, dayFirstCell);

  // Dates with periods are day first in most places that use them, so they have no default.
  const periodCell = candidates.find((cell) => cell.separator === '.');
  if (periodCell && !chosenOrder) {
    throw new AppError('AMBIGUOUS_DATE_ORDER', `No dateOrder for ${periodCell.text}`, {
      userMessage: `${describeCell(periodCell)} could be ${formatDate(periodCell.monthFirst)} or ${formatDate(periodCell.dayFirst)}. Choose whether the month or the day comes first.`,
    });
  }
  return toResult(chosenOrder ?? 'monthFirst', false, candidates[0]);
}

/** Returns the text of the first of cells that is a date without a year, or null. */
export function findYearlessDate(cells) {
  return cells.find(({ text }) => splitDate(text)?.year === null)?.text ?? null;
}

/** A school year can be shorter or longer than twelve months. */
function occursOnce(date, { endDate }) {
  return date <= endDate && addMonthsToDate(date, 12) > endDate;
}

/** Parses a cell into { date } or { error }. schoolYear, when given, completes a date without a year. */
export function parseDateCell(text, { dateOrder, schoolYear, today }) {
  if (text === '') return { error: 'The date is empty. Give every row its own date.' };
  const refuse = (reason) => ({ error: `${quoteCell(text)} ${reason}` });
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return refuse('is a number, not a date. Format the column as dates in your spreadsheet.');
  }
  const parts = splitDate(text);
  if (!parts) return refuse('isn’t a full date. Write one day, like 2026-09-14.');
  if (parts.year === null && !schoolYear) {
    return refuse('has no year. Choose its school year, or write it with its year.');
  }
  const date = joinDate(parts, dateOrder, schoolYear);
  if (!date) return refuse('isn’t a day on the calendar. Check the month and the day.');
  if (parts.year === null && !occursOnce(date, schoolYear)) {
    return refuse(`isn’t one day of ${schoolYear.label}. Write it with its year.`);
  }
  if (Number(date.slice(0, 4)) < MIN_YEAR) return refuse(`is before ${MIN_YEAR}. Check the year.`);
  if (parts.weekday && parts.weekday !== formatDate(date, 'EEE').toLowerCase()) {
    return refuse(
      `would be ${formatDate(date, 'EEEE, MMM d, yyyy')}. Check the weekday and the date.`,
    );
  }
  if (date > today) return refuse(`is in the future (${formatDate(date)}). Check the date.`);
  return { date };
}
