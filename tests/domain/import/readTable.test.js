import { assertFileSize, matchColumns, readTable } from '../../../src/domain/import';
import { CSV_HEADER, getRefusalMessage, parseLines } from '../../support/importFiles';

const ROW = '2026-09-01,Ada,Math,1,';
const readText = (text, encoding) => readTable(Buffer.from(text, encoding));

describe('cells', () => {
  test.each([',', ';', '\t', '|'])(
    'splits at %j below a title with other delimiters',
    (delimiter) => {
      const lines = ['Log; fall, 2026', ['Date', 'Subject'], ['2026-09-01', 'Math']];

      const table = readText(lines.map((line) => [line].flat().join(delimiter)).join('\n'));

      expect(table.headers).toEqual(['Date', 'Subject']);
    },
  );

  test('ignores a byte order mark before a quoted header', () => {
    expect(readText('\uFEFF"date",hours\n2026-09-01,1').headers).toEqual(['date', 'hours']);
  });

  test('accepts mixed line endings', () => {
    expect(readText(`${CSV_HEADER}\r\n${ROW}\n${ROW}\r${ROW}`).rows).toHaveLength(3);
  });

  test('reads a quoted cell after a space', () => {
    const { entries } = parseLines([
      CSV_HEADER,
      '2026-09-01, "Ada", Math, 1, "p. 1, ""odd"" ones"',
    ]);

    expect(entries).toMatchObject([{ student: 'Ada', notes: 'p. 1, "odd" ones' }]);
  });

  test('counts empty lines and line breaks within cells in line numbers', () => {
    const { rows } = readText([CSV_HEADER, '', `${ROW}"one\r\ntwo"`, ',,,,', ROW].join('\r\n'));

    expect(rows.map((row) => row.lineNumber)).toEqual([3, 6]);
  });

  test('keeps the first row of a file without a header', () => {
    expect(readText(`${ROW}\n${ROW}`).rows).toHaveLength(2);
  });
});

describe('columns', () => {
  const matchHeaders = (header, row = 'x') => matchColumns(readText(`${header}\n${row}`));

  test('matches other names in any case and order', () => {
    expect(matchHeaders('What we did, COURSE ,Child’s Name,Time (mins),lesson_date')).toEqual({
      notes: 0,
      subject: 1,
      student: 2,
      minutes: 3,
      date: 4,
      hours: null,
    });
  });

  test('prefers a header that names the field to a usual other name', () => {
    expect(matchHeaders('Day,Date,Time,Minutes')).toMatchObject({
      date: 1,
      hours: null,
      minutes: 3,
    });
  });

  test('leaves a field unmatched when two columns have its name', () => {
    expect(matchHeaders('Date,Subject,Hours,Hours').hours).toBeNull();
  });

  test.each([
    ['45', 'minutes'],
    ['1.5', 'hours'],
  ])('matches a Time column that holds %s to %s', (value, field) => {
    expect(matchHeaders('Date,Time', `2026-09-01,${value}`)[field]).toBe(1);
  });

  test('leaves a Time column that holds times of day unmatched', () => {
    const rows = '2026-09-01,9:00\n2026-09-01,10:30\n2026-09-01,1:00';

    expect(matchHeaders('Date,Time', rows)).toMatchObject({ hours: null, minutes: null });
  });

  test.each(['Cumulative Hours', 'Hours remaining', 'Planned hours', 'Start hour', 'Total hours'])(
    'prefers Time to %s',
    (header) => {
      expect(matchHeaders(`Date,${header},Time`).hours).toBe(2);
    },
  );

  test('does not add Total hours to Minutes', () => {
    expect(matchHeaders('Date,Minutes,Total hours')).toMatchObject({ hours: null, minutes: 1 });
  });

  test('matches Total hours when no other column has a length', () => {
    expect(matchHeaders('Date,Total hours').hours).toBe(1);
  });

  test('finds the header below a title that names some fields', () => {
    expect(readText(`Student,Ada,Subject,All\n${CSV_HEADER}\n${ROW}`).headerLineNumber).toBe(2);
  });
});

describe('refusals', () => {
  test.each(['latin1', 'utf16le'])('names the fix for %s text', (encoding) => {
    expect(getRefusalMessage(() => readText(`${CSV_HEADER}\n${ROW}é`, encoding))).toMatch(
      /save it as “CSV UTF-8”/,
    );
  });

  test('refuses UTF-16 text whose bytes are also valid UTF-8', () => {
    expect(getRefusalMessage(() => readText(CSV_HEADER, 'utf16le'))).toMatch(/isn’t UTF-8/);
  });

  test.each(['', ' \n,,\n', CSV_HEADER])('refuses %j as having no lessons', (text) => {
    expect(getRefusalMessage(() => readText(text))).toMatch(/has no lessons/);
  });

  test('names the line of a quote that would swallow the following rows', () => {
    const text = [CSV_HEADER, ROW, `${ROW}"unclosed`, ROW, `${ROW}"closed"`].join('\n');

    expect(getRefusalMessage(() => readText(text))).toMatch(/^Line 3 has a quotation mark/);
  });

  test('accepts 100,000 rows', () => {
    expect(readText(CSV_HEADER + `\n${ROW}`.repeat(100_000)).rows.length).toBe(100_000);
  });

  test('refuses 100,001 rows', () => {
    expect(getRefusalMessage(() => readText(CSV_HEADER + `\n${ROW}`.repeat(100_001)))).toMatch(
      /more than 100,000 rows/,
    );
  });

  test('refuses 201 columns', () => {
    expect(getRefusalMessage(() => readText(`${CSV_HEADER}\n${'x,'.repeat(200)}x`))).toMatch(
      /more than 200 columns/,
    );
  });

  test('refuses a line of 50,001 characters', () => {
    expect(getRefusalMessage(() => readText(`${CSV_HEADER}\n${'x'.repeat(50_001)}`))).toMatch(
      /^Line 2 has more than 50,000 characters/,
    );
  });

  test('refuses 2,000,001 lines', () => {
    expect(getRefusalMessage(() => readText('\n'.repeat(2_000_001)))).toMatch(
      /more than 2,000,000 lines/,
    );
  });

  test('accepts exactly 20 MB', () => {
    expect(() => assertFileSize(20_971_520)).not.toThrow();
  });
});
