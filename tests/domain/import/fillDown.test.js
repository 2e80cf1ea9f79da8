import { CSV_HEADER, parseLines } from '../../support/importFiles';

const FIRST_ROW = '2026-09-01,Ada,Math,1,';

function parseWithFillDown(lines) {
  return parseLines([CSV_HEADER, FIRST_ROW, ...lines], { shouldFillDown: true });
}

test('rejects and counts the rows that could be filled until shouldFillDown is set', () => {
  expect(parseLines([CSV_HEADER, FIRST_ROW, ',,Art,1,'])).toMatchObject({
    rejectedRows: [{ lineNumber: 3, field: 'date' }],
    fillableRowCount: 1,
  });
});

test('takes the date and the student from the nearest row that has each', () => {
  const { entries } = parseWithFillDown([',Ben,Art,1,', '2026-09-02,,Music,1,']);

  expect(entries).toMatchObject([
    { date: '2026-09-01', student: 'Ada' },
    { date: '2026-09-01', student: 'Ben' },
    { date: '2026-09-02', student: 'Ben' },
  ]);
});

test('replaces ditto marks', () => {
  const { entries } = parseWithFillDown(['"""",same,Art,1,']);

  expect(entries[1]).toMatchObject({ date: '2026-09-01', student: 'Ada' });
});

test('takes a date from a row that holds nothing else', () => {
  const { entries } = parseWithFillDown(['2026-09-02,,,,', ',Ada,Art,1,']);

  expect(entries[1].date).toBe('2026-09-02');
});

test('continues after a note of several lines', () => {
  const { entries } = parseWithFillDown([',,Art,1,"one\ntwo"', ',,Music,1,']);

  expect(entries).toHaveLength(3);
});

test.each(['Total,,,1,', ',,,,'])('gives no date to a summary below %s', (line) => {
  const { rejectedRows } = parseWithFillDown([line, ',,Math,1,']);

  expect(rejectedRows).toMatchObject([{ lineNumber: 4, field: 'date' }]);
});
