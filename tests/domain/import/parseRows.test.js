import { CSV_HEADER, getRefusalMessage, parseLines } from '../../support/importFiles';

const ROW = '2026-09-01,Ada,Math,1,';

test('parses a row into an entry with its line number', () => {
  expect(parseLines([CSV_HEADER, '2026-09-01, Mary  Jo ,Math,1.5,"p. 1, 2"']).entries).toEqual([
    {
      lineNumber: 2,
      date: '2026-09-01',
      student: 'Mary Jo',
      subject: 'Math',
      hours: 1.5,
      notes: 'p. 1, 2',
      roundedFrom: null,
    },
  ]);
});

test.each([
  ['Total,,,4,', 'A total'],
  ['September total,,,4,', 'A total'],
  [',,Subtotal,4,', 'A total'],
  ['2026-09-01,Ada,Daily total,4,', 'A total'],
  ['2026-09-01,Ada,Total for the day,4,', 'A total'],
  ['2026-09-01,Ada,Week 1 Total,4,', 'A total'],
  ['2026-09-01,Ada,TOTAL HRS,4,', 'A total'],
  ['2026-09-01,Ada total,All,4,', 'A total'],
  ['2026-09-01,,,4,Total', 'A total'],
  [',,,4,', 'A time without a lesson, such as a total'],
  ['2027-05-03,,,,', 'A date without a lesson'],
  [',Ben,,,', 'A name without a lesson'],
  ['October 2026,,,,', 'A heading'],
  ['Week 3', 'A heading'],
  ['Date,Student,Subject,Hours,Notes', 'The column names again'],
])('skips and lists %s', (line, reason) => {
  expect(parseLines([CSV_HEADER, ROW, line])).toMatchObject({
    entries: [{ lineNumber: 2 }],
    rejectedRows: [],
    skippedRows: [{ lineNumber: 3, reason }],
  });
});

test('skips and lists a row that only an unmatched column fills', () => {
  expect(parseLines([`${CSV_HEADER},Done`, ',,,,,FALSE']).skippedRows).toMatchObject([
    { lineNumber: 2, reason: 'Empty in the matched columns' },
  ]);
});

test('skips and lists a title', () => {
  expect(parseLines(['Our log', CSV_HEADER, ROW]).skippedRows).toEqual([
    { lineNumber: 1, excerpt: 'Our log', reason: 'Above the column names' },
  ]);
});

test('keeps a lesson that was sorted above the header', () => {
  expect(parseLines([ROW, CSV_HEADER, ROW]).entries).toHaveLength(2);
});

test('keeps a lesson whose subject and notes contain the word total', () => {
  const { entries } = parseLines([CSV_HEADER, '2026-09-01,Ada,Total Physical Response,1,Total']);

  expect(entries).toHaveLength(1);
});

test.each([
  ['2026-09-01,,Math,1,', 'student', /student is empty/],
  ['2026-09-01,#REF!,Math,1,', 'student', /isn’t a student’s name/],
  ['2026-09-01,Both,Math,1,', 'student', /more than one student/],
  ['2026-09-01,Ada and Ben,Math,1,', 'student', /more than one student/],
  ['2026-09-01,Ada,same,1,', 'subject', /isn’t a subject’s name/],
  ['2026-09-01,Ada,,1,', 'subject', /subject is empty/],
  [`2026-09-01,Ada,${'x'.repeat(31)},1,`, 'subject', /30 characters or fewer/],
  ['2026-09-01,Ada,Math', 'hours', /time is empty/],
  ['2026-09-01,Ada,Math,1,5,', 'layout', /more cells than/],
  [`${ROW}Fractions, p. 12`, 'layout', /more cells than/],
])('rejects %s', (line, field, reason) => {
  expect(parseLines([CSV_HEADER, line]).rejectedRows).toMatchObject([
    { lineNumber: 2, field, reason: expect.stringMatching(reason) },
  ]);
});

test('refuses a second table with its columns in another order', () => {
  const lines = [CSV_HEADER, ROW, 'date,subject,student,hours', '2026-09-01,Math,Ben,1'];

  expect(getRefusalMessage(() => parseLines(lines))).toMatch(/^Line 3 starts a second table/);
});

test('accepts a delimiter after the last cell', () => {
  expect(parseLines([CSV_HEADER, `${ROW}Fractions,`]).entries).toHaveLength(1);
});

test('rejects a cell that names two known students', () => {
  const { rejectedRows } = parseLines([CSV_HEADER, ROW, '2026-09-01,Ada/Ben,Math,1,'], {
    storedNames: ['Ben'],
  });

  expect(rejectedRows).toMatchObject([{ reason: expect.stringMatching(/more than one student/) }]);
});

test('accepts a name with a comma', () => {
  const { entries } = parseLines([CSV_HEADER, '2026-09-01,"Lovelace, Ada",Math,1,']);

  expect(entries).toMatchObject([{ student: 'Lovelace, Ada' }]);
});

test('rejects long notes instead of shortening them', () => {
  const { rejectedRows } = parseLines([CSV_HEADER, ROW + 'x'.repeat(2001)]);

  expect(rejectedRows).toMatchObject([{ field: 'notes' }]);
});

test('gives every row to studentName without a student column', () => {
  const { entries } = parseLines(['date,subject,hours', '2026-09-01,Math,1'], {
    studentName: 'Ben',
  });

  expect(entries).toMatchObject([{ student: 'Ben' }]);
});

test.each([
  ['student,subject,hours', /named Date/],
  ['date,student,hours', /named Subject/],
  ['date,student,subject', /named Hours or Minutes/],
  ['date,subject,hours', /whose lessons/],
])('names the column that %s lacks', (header, message) => {
  expect(getRefusalMessage(() => parseLines([header, 'x,y,z']))).toMatch(message);
});
