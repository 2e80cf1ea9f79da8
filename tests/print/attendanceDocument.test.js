import { saveAbsences } from '../../src/db/absenceRepository';
import { listDates } from '../../src/domain/dates';
import {
  createReport,
  createReportContext,
  getPrintedHtml,
  getPrintedText,
} from '../support/reports';
import { logLessons } from '../support/testContext';

async function printAttendance(context, range) {
  await createReport(context, { type: 'attendance', range });
  return getPrintedText(context);
}

async function printLessons(options, lessons, range) {
  const context = await createReportContext(options);
  await logLessons(context, lessons);
  return printAttendance(context, range);
}

function buildDays(dayCount, hours) {
  return listDates('2026-07-01', '2027-01-21')
    .slice(0, dayCount)
    .map((date) => ({ date, hours }));
}

function markDaysOff({ database, student }, absences) {
  const rows = absences.map((absence) => ({ studentId: student.id, ...absence }));
  return database.transact((connection) => saveAbsences(connection, rows));
}

describe('totals', () => {
  test('three lessons of 0.25 total 0.75', async () => {
    const text = await printLessons({}, Array(3).fill({ hours: 0.25 }));

    expect(text).toContain('Hours of instruction 0.75 900.00 899.25');
    expect(text).toContain('Thu, Jan 21 1 0.75 Math (0.75)');
  });

  test('each month has a subtotal and the day number runs on', async () => {
    const text = await printLessons({}, [
      { date: '2026-09-29', hours: 2 },
      { date: '2026-09-30', hours: 1.25 },
      { date: '2026-10-01' },
    ]);

    expect(text).toContain('September total 3.25 2 school days');
    expect(text).toContain('Thu, Oct 1 3 1.00');
  });

  test('a sibling’s lessons and days off are left out', async () => {
    const context = await createReportContext({ studentNames: ['Ada', 'Ben'] });
    const benId = context.students[1].id;
    await logLessons(context, [{}, { studentIds: [benId], date: '2027-01-20', hours: 5 }]);
    await markDaysOff(context, [{ studentId: benId, date: '2027-01-19', reason: 'sick' }]);

    const text = await printAttendance(context);

    expect(text).toContain('School days 1 180 179 Hours of instruction 1.00');
    expect(text).not.toContain('Days off');
  });

  test('a year without a target shows totals only', async () => {
    const text = await printLessons({ target: { stateCode: 'TX' } }, [{}]);

    expect(text).toContain(
      'No target set Measure Total School days 1 Hours of instruction 1.00 A school day',
    );
  });
});

describe('part of a year', () => {
  const lessons = [
    { date: '2026-09-30', hours: 2 },
    { date: '2026-10-01', hours: 1 },
    { date: '2026-12-31', hours: 0.5 },
    { date: '2027-01-01', hours: 8 },
  ];
  const range = { startDate: '2026-10-01', endDate: '2026-12-31' };

  test('shows the period and the year to date', async () => {
    expect(await printLessons({}, lessons, range)).toContain(
      'School days 2 3 180 177 Hours of instruction 1.50 3.50 900.00 896.50',
    );
  });

  test('lists only the period’s days, numbered from the start of the year', async () => {
    const text = await printLessons({}, lessons, range);

    expect(text.match(/\w{3}, \w{3} \d+ \d+/g)).toEqual(['Thu, Oct 1 2', 'Thu, Dec 31 3']);
  });

  test('certifies the period', async () => {
    expect(await printLessons({}, lessons, range)).toContain(
      'Ada received 1.5 hours of instruction on 2 school days from October 1, 2026 through December 31, 2026',
    );
  });
});

describe('state details', () => {
  test('Pennsylvania takes either days or hours', async () => {
    const text = await printLessons({ target: { stateCode: 'PA' }, grade: 3 }, buildDays(180, 1));

    expect(text).toContain('Target reached');
    expect(text).toContain('Either 180 days or 900 hours meets the target.');
  });

  test('Tennessee’s short days keep the target from being reached', async () => {
    const lessons = buildDays(180, 5).map((day, index) =>
      index < 10 ? { ...day, hours: 3 } : day,
    );

    const text = await printLessons({ target: { stateCode: 'TN' } }, lessons);

    expect(text).toContain('Target not reached yet');
    expect(text).toContain('Days of 4 hours or more 170 180 10');
    expect(text).toContain('10 school days are shorter than 4 hours');
  });

  test('Missouri shows core hours and core hours at home', async () => {
    const context = await createReportContext({ target: { stateCode: 'MO' } });
    const { Art, Science } = context.subjects;
    await logLessons(context, [
      { hours: 2 },
      { hours: 1, subjectId: Art.id },
      { hours: 3, subjectId: Science.id, isAwayFromHome: true },
    ]);

    expect(await printAttendance(context)).toContain(
      'Hours of instruction 6.00 1,000.00 994.00 Core hours 5.00 600.00 595.00 Core hours at home 2.00 400.00 398.00',
    );
  });

  test('another state shows none of these details', async () => {
    expect(await printLessons({ target: { stateCode: 'CO' } }, [{}])).not.toMatch(
      /core|short|either/i,
    );
  });

  test('a number that the parent chose is attributed to the parent', async () => {
    const text = await printLessons({ target: { stateCode: 'CO', hours: 500 } }, [{}]);

    expect(text).toContain('The parent set the target for hours. Colorado rules:');
  });

  test('a reached target carries the disclaimer and claims no compliance', async () => {
    const text = await printLessons({ target: { stateCode: 'CUSTOM', days: 1 } }, [{}]);

    expect(text).toContain('This is a summary, not legal advice.');
    expect(text).not.toMatch(/complian|complies|requirement/i);
  });
});

describe('days off', () => {
  test('consecutive days share a row and change no total', async () => {
    const context = await createReportContext();
    await logLessons(context, [{}]);
    await markDaysOff(context, [
      { date: '2027-01-11', reason: 'sick' },
      { date: '2027-01-12', reason: 'sick' },
      { date: '2027-01-13', reason: 'holiday' },
    ]);

    const text = await printAttendance(context);

    expect(text).toContain('Jan 11, 2027 – Jan 12, 2027 Sick day 2 Jan 13, 2027 Holiday 1');
    expect(text).toContain('Jan 2027 S S H 1 1.00');
  });

  test.each([
    ['has a lesson', '2027-01-21'],
    ['is still to come', '2027-02-15'],
  ])('a day off that %s is not printed', async (_description, date) => {
    const context = await createReportContext();
    await logLessons(context, [{}]);
    await markDaysOff(context, [{ date, reason: 'holiday' }]);

    expect(await printAttendance(context)).not.toContain('Days off');
  });
});

test('the certification of an unfinished year ends today', async () => {
  expect(await printLessons({}, [{ date: '2026-09-01' }])).toContain(
    'from July 1, 2026 through January 21, 2027',
  );
});

test('the year to date of a period that ends in the future ends today', async () => {
  const range = { startDate: '2026-12-01', endDate: '2027-02-28' };

  expect(await printLessons({}, [{ date: '2026-12-01' }], range)).toContain(
    'Year to date, through Jan 21, 2027',
  );
});

test('a finished year below its target does not say “yet”', async () => {
  const context = await createReportContext();
  await logLessons(context, [{ date: '2026-09-01' }]);
  context.device.clock.advance(365 * 24 * 60 * 60 * 1000);

  expect(await printAttendance(context)).toContain('Target not reached Measure');
});

test('names stay text', async () => {
  const context = await createReportContext({
    studentNames: ['<u>Ada</u>'],
    settings: { parentName: '<u>Maria</u>', schoolName: '<u>Maple</u>' },
  });
  const subject = await context.services.subjects.create({ name: '<u>Latin</u>' });
  await logLessons(context, [{ subjectId: subject.id }]);

  expect(await printAttendance(context)).toContain('<u>Latin</u> (1)');
  expect(getPrintedHtml(context)).not.toContain('<u>');
});
