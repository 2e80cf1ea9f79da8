import {
  formatExactHours,
  formatTotalHours,
  parseEntryHours,
  stepHours,
} from '../../src/domain/hours';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  [' 2 ', 2],
  ['1.', 1],
  ['1.1', 1],
  ['1.125', 1.25],
  ['0.13', 0.25],
  ['12.1', 12],
])('parses %j as %d hours', (text, hours) => {
  expect(parseEntryHours(text)).toEqual({ hours });
});

test.each(['abc', '1.5h', '1.2.3', '1e1', '-1', '1:30', '.'])(
  'refuses %j as not a number',
  (text) => {
    expect(parseEntryHours(text)).toEqual({ error: 'Enter hours as a number, such as 1.5.' });
  },
);

test.each(['0', '0.12', '12.13', '13'])('refuses %j with the valid range', (text) => {
  expect(parseEntryHours(text)).toEqual({ error: 'A lesson is between 0.25 and 12 hours.' });
});

test.each([
  ['', 1, 0.25],
  ['1,5', 1, 1.75],
  ['0.25', -1, 0.25],
  ['12', 1, 12],
])('steps %j by %d to %d', (text, stepCount, expectedHours) => {
  expect(stepHours(text, stepCount)).toBe(expectedHours);
});

test('formats exact hours without trailing zeros', () => {
  expect([0.75, 1, 1200.5].map(formatExactHours)).toEqual(['0.75', '1', '1,200.5']);
});

test('formats totals to one decimal', () => {
  expect([0, 0.75, 1301].map(formatTotalHours)).toEqual(['0.0', '0.8', '1,301.0']);
});
