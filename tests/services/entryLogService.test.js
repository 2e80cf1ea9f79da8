import { insertEntries } from '../../src/db/entryRepository';
import { listDates } from '../../src/domain/dates';
import { listRangesOutsideSchoolYears } from '../../src/domain/entryLog';
import { createTestContext, logLessons } from '../support/testContext';

const YEAR_FILTER = { ranges: [{ startDate: '2026-07-01', endDate: '2027-06-30' }] };

function insertDays({ database, device, student, subjects }, dates, entriesPerDay) {
  const entries = dates.flatMap((date) =>
    Array.from({ length: entriesPerDay }, () => ({
      id: device.createId(),
      studentId: student.id,
      subjectId: subjects.Math.id,
      date,
      hours: 0.25,
      notes: 'Silk Road map',
      isAwayFromHome: false,
      createdAt: 0,
      updatedAt: 0,
    })),
  );
  return database.transact((connection) => insertEntries(connection, entries));
}

/** Lists each page as [entryCount, latest date, earliest date]. */
async function summarizePages({ services }, filter) {
  const summaries = [];
  let pageEndDate = null;
  do {
    const { entries, nextEndDate } = await services.entryLog.getPage(filter, pageEndDate);
    summaries.push([entries.length, entries[0].date, entries.at(-1).date]);
    pageEndDate = nextEndDate;
  } while (pageEndDate);
  return summaries;
}

describe('paging', () => {
  test('ends each page with a whole day', async () => {
    const context = await createTestContext();
    await insertDays(context, listDates('2027-01-01', '2027-01-12'), 24);

    expect(await summarizePages(context, YEAR_FILTER)).toEqual([
      [120, '2027-01-12', '2027-01-08'],
      [120, '2027-01-07', '2027-01-03'],
      [48, '2027-01-02', '2027-01-01'],
    ]);
  });

  test('lists each entry of a page’s last day once, in creation order', async () => {
    const context = await createTestContext();
    await insertDays(context, listDates('2027-01-01', '2027-01-05'), 24);

    const { entries } = await context.services.entryLog.getPage(YEAR_FILTER, null);

    const lastDayEntries = entries.filter(({ date }) => date === '2027-01-01');
    expect(lastDayEntries.map(({ creationOrder }) => creationOrder)).toEqual(
      Array.from({ length: 24 }, (_, index) => index + 1),
    );
  });

  test('continues across the gaps around the school years', async () => {
    const context = await createTestContext();
    await context.services.schoolYears.create({ startDate: '2025-09-01', endDate: '2026-05-31' });
    const outsideDates = ['2025-08-30', '2025-08-31', '2026-06-30', '2027-07-01'];
    await insertDays(context, [...outsideDates, '2025-09-01', '2026-05-31', '2026-07-01'], 40);
    const ranges = listRangesOutsideSchoolYears(await context.services.schoolYears.list());

    expect(await summarizePages(context, { ranges })).toEqual([
      [120, '2027-07-01', '2025-08-31'],
      [40, '2025-08-30', '2025-08-30'],
    ]);
  });

  test.each([
    ['no filter', []],
    ['a student', ['studentIds']],
    ['a subject', ['subjectIds']],
    ['every filter', ['studentIds', 'subjectIds', 'searchText']],
  ])('reads entries only through a date range of an index, with %s', async (_, filterKeys) => {
    const context = await createTestContext();
    const { connection, services, student, subjects } = context;
    await insertDays(context, listDates('2027-01-01', '2027-01-05'), 24);
    const matchingValues = {
      studentIds: [student.id],
      subjectIds: [subjects.Math.id],
      searchText: 'map',
    };
    const filter = Object.fromEntries(filterKeys.map((key) => [key, matchingValues[key]]));
    const spies = ['getFirstAsync', 'getAllAsync'].map((name) => jest.spyOn(connection, name));
    await services.entryLog.getPage({ ...YEAR_FILTER, ...filter }, null);

    const statements = spies.flatMap((spy) => spy.mock.calls);
    const plans = await Promise.all(
      statements.map(([sql, values]) =>
        connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values),
      ),
    );

    const steps = plans.flat().map(({ detail }) => detail);
    const rangeSearch = expect.stringMatching(/^SEARCH entries .*date>\? AND date<\?/);
    expect(steps.filter((step) => step.includes(' entries '))).toEqual([rangeSearch, rangeSearch]);
  });
});

describe('search', () => {
  const NOTES = [
    'Leçon de FRANÇAIS',
    'Cafe menu',
    'Scored 100%',
    '3 * 4',
    'Poem [draft]',
    'Why?',
    'snake_case',
    'Charlotte’s Web',
    'Привет',
    'Straße',
    'x^2',
  ];

  test.each([
    ['français', 'Leçon de FRANÇAIS'],
    ['francais', 'Leçon de FRANÇAIS'],
    ['lec\u0327on', 'Leçon de FRANÇAIS'],
    ['CAFÉ', 'Cafe menu'],
    ['%', 'Scored 100%'],
    ['*', '3 * 4'],
    ['[', 'Poem [draft]'],
    ['[draft]', 'Poem [draft]'],
    ['?', 'Why?'],
    ['_', 'snake_case'],
    ["charlotte's", 'Charlotte’s Web'],
    ['пРИВЕТ', 'Привет'],
    ['straße', 'Straße'],
    ['^', 'x^2'],
  ])('%s finds only "%s"', async (searchText, expectedNotes) => {
    const context = await createTestContext();
    await logLessons(
      context,
      NOTES.map((notes) => ({ notes })),
    );

    const page = await context.services.entryLog.getPage({ ...YEAR_FILTER, searchText }, null);

    expect(page.entries.map((entry) => entry.notes)).toEqual([expectedNotes]);
  });
});

test.each([
  ['2026-06-30', true],
  ['2026-07-01', false],
])('hasEntriesOutsideSchoolYears with a lesson on %s is %s', async (date, expected) => {
  const context = await createTestContext();
  await logLessons(context, [{ date }]);

  expect(await context.services.entryLog.hasEntriesOutsideSchoolYears()).toBe(expected);
});
