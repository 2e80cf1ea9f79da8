import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { failNextStatement, silenceWarnings } from '../support/failures';
import { createDraftPhoto } from '../support/photos';
import {
  backgroundApp,
  pickDate,
  press,
  renderApp,
  settleApp,
  toggleSwitch,
  typeText,
} from '../support/renderApp';
import {
  createReportContext,
  createStubPrinter,
  getPrintedText,
  listCacheNames,
} from '../support/reports';
import { pressCreate, waitUntilReportEnds } from '../support/reportsScreen';
import { logLessons } from '../support/testContext';

const UNASKED_SETTINGS = { parentName: null, schoolName: null };

async function openReports(options, lessons = [{}]) {
  const context = await createReportContext(options);
  await logLessons(context, lessons);
  await renderApp(context, '/reports');
  return context;
}

function listSharedNames({ shareFile }) {
  return shareFile.mock.calls.map(([uri]) => path.basename(uri));
}

/** Suspends the next print until the returned function is called. */
function suspendPrinter({ device, printToFile }) {
  let resumePrinter;
  const resumption = new Promise((resolve) => (resumePrinter = resolve));
  printToFile.mockImplementationOnce(() => resumption.then(createStubPrinter(device).printToFile));
  return resumePrinter;
}

async function chooseDates(startDate, endDate) {
  await press(/^Dates/);
  await press(/^Part of the year/, 'radio');
  await pickDate(/^First day/, startDate);
  await pickDate(/^Last day/, endDate);
}

describe('choices', () => {
  test('an archived student has reports', async () => {
    const context = await createReportContext({ studentNames: ['Ada', 'Ben'] });
    const [, ben] = context.students;
    await logLessons(context, [{ studentIds: [ben.id] }]);
    await context.services.students.setArchived({ id: ben.id, archived: true });
    await renderApp(context, '/reports');

    await press('Student, Ada');
    await press('Ben, Archived', 'radio');
    await pressCreate();

    expect(listSharedNames(context)).toEqual(['Ben - Attendance - 2026-27.pdf']);
  });

  test('choosing all students selects the spreadsheet', async () => {
    const context = await openReports({ studentNames: ['Ada', 'Ben'] });

    await press('Student, Ada');
    await press(/^All students/, 'radio');
    await pressCreate();

    expect(listSharedNames(context)).toEqual(['All students - Lessons - 2026-27.csv']);
  });

  test('choosing a PDF returns from all students to one', async () => {
    await openReports({ studentNames: ['Ada', 'Ben'] });
    await press('Student, Ada');
    await press(/^All students/, 'radio');

    await press(/^Portfolio/, 'radio');

    expect(screen.getByRole('button', { name: 'Student, Ada' })).toBeOnTheScreen();
  });

  test('two dates limit the report', async () => {
    const context = await openReports({}, [{ date: '2026-10-01' }, { date: '2027-01-05' }]);

    await chooseDates('2026-09-01', '2026-11-30');
    await pressCreate();

    expect(screen.getByText('PDF · 1 day, ready to sign')).toBeOnTheScreen();
    expect(listSharedNames(context)).toEqual(['Ada - Attendance - 2026-09-01 to 2026-11-30.pdf']);
  });

  test('a last day before the first day is refused', async () => {
    await openReports();

    await chooseDates('2026-11-30', '2026-09-01');

    expect(screen.getByText('The last day can’t be before the first day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create and share' })).toBeDisabled();
  });

  test('the year pill changes the year and resets the dates', async () => {
    const context = await createReportContext();
    await context.services.schoolYears.create({ startDate: '2025-07-01', endDate: '2026-06-30' });
    await logLessons(context, [{ date: '2026-03-02' }]);
    await renderApp(context, '/reports');
    await chooseDates('2026-09-01', '2026-11-30');

    await press('School year, 2026–27');
    await press(/^2025–26/, 'radio');
    await pressCreate();

    expect(listSharedNames(context)).toEqual(['Ada - Attendance - 2025-26.pdf']);
  });

  test('the portfolio options narrow its lessons', async () => {
    const context = await createReportContext();
    const subjectId = context.subjects.Art.id;
    const photos = [await createDraftPhoto(context)];
    await logLessons(context, [{ photos }, { subjectId }, { subjectId, photos }]);
    await renderApp(context, '/reports');
    await press('Portfolio, PDF · 3 lessons and 2 photos', 'radio');

    await toggleSwitch('Only lessons with photos', true);
    await press('Subjects, All subjects');
    await press('Art', 'checkbox');
    await press('Done');

    expect(screen.getByText('PDF · 1 lesson and 1 photo')).toBeOnTheScreen();
  });
});

describe('names', () => {
  test('the first PDF asks for names and prints them', async () => {
    const context = await openReports({ settings: UNASKED_SETTINGS });

    await press('Create and share');
    await typeText('Parent’s name', 'Maria Okafor');
    await typeText('School name', 'Maple Hill');
    await press('Continue');
    await waitUntilReportEnds();

    expect(getPrintedText(context)).toMatch(/Maple Hill .*Parent or guardian Maria Okafor/);
  });

  test('names left blank are not asked again', async () => {
    const context = await openReports({ settings: UNASKED_SETTINGS });
    await press('Create and share');
    await press('Continue');
    await waitUntilReportEnds();

    await pressCreate();

    expect(context.shareFile).toHaveBeenCalledTimes(2);
  });

  test('a saved name can be edited', async () => {
    await openReports({ settings: { schoolName: 'Maple Hill' } });

    await press('Names, Maple Hill');
    await typeText('School name', 'Oak Grove');
    await press('Save names');

    expect(screen.getByRole('button', { name: 'Names, Oak Grove' })).toBeOnTheScreen();
  });

  test('a name that is too long is refused beside its field', async () => {
    await openReports();

    await press('Names, Optional');
    await typeText('School name', 'x'.repeat(61));
    await press('Save names');

    expect(screen.getByText('Use 60 characters or fewer. This name has 61.')).toBeOnTheScreen();
  });
});

describe('outcomes', () => {
  test('a year without lessons gives the empty report message and no file', async () => {
    const context = await openReports({}, []);

    await pressCreate();

    expect(screen.getByText('Empty report')).toBeOnTheScreen();
    expect(context.shareFile).not.toHaveBeenCalled();
  });

  test('Cancel shares nothing and leaves no file', async () => {
    const context = await openReports();
    const resumePrinter = suspendPrinter(context);
    await press('Create and share');

    await press('Cancel');
    expect(screen.getByText('Stopping…')).toBeOnTheScreen();
    resumePrinter();
    await waitUntilReportEnds();

    expect(context.shareFile).not.toHaveBeenCalled();
    expect(await listCacheNames(context)).toEqual([]);
  });

  test('a failed print says why and can be retried', async () => {
    silenceWarnings();
    const context = await openReports();
    context.printToFile.mockRejectedValueOnce(new Error('WebView terminated'));
    await pressCreate();
    expect(screen.getByText(/couldn’t lay out the pages/)).toBeOnTheScreen();

    await press('Try again');
    await waitUntilReportEnds();

    expect(context.shareFile).toHaveBeenCalledTimes(1);
  });

  test('counts that fail to load can be retried', async () => {
    silenceWarnings();
    const context = await createReportContext();
    failNextStatement(context, 'AS photoCount');
    await renderApp(context, '/reports');

    await press('Try again');

    expect(screen.getByText('CSV · no lessons in these dates')).toBeOnTheScreen();
  });

  test('a share sheet that fails to open is reported', async () => {
    silenceWarnings();
    const context = await openReports();
    context.shareFile.mockRejectedValueOnce(new Error('No activity'));

    await pressCreate();

    expect(screen.getByText(/sharing didn’t open/)).toBeOnTheScreen();
  });

  test('a portfolio in volumes has a share button for each', async () => {
    const context = await openReports({}, Array(201).fill({}));
    context.device.printer = createStubPrinter(context.device, 11_000_000);
    await press(/^Portfolio/, 'radio');
    await pressCreate();

    await press(/^Share volume 2/);

    expect(listSharedNames(context)).toEqual(['Ada - Portfolio - 2026-27 - Volume 2 of 2.pdf']);
  });

  test('a report that finishes behind the lock is shared only after unlocking', async () => {
    const context = await openReports({ settings: { lockEnabled: true } });
    const resumePrinter = suspendPrinter(context);
    await press('Create and share');
    jest.spyOn(context.device.authentication, 'authenticate').mockResolvedValueOnce(false);
    await backgroundApp(context, 61_000);
    resumePrinter();
    await settleApp();
    await settleApp();
    expect(context.shareFile).not.toHaveBeenCalled();

    await press('Try again');

    expect(context.shareFile).toHaveBeenCalledTimes(1);
  });
});
