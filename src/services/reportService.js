import { EXPORT_DIRECTORY } from '../config/storageLocations';
import { countEntries } from '../db/entryListQueries';
import { listDailyTotals } from '../db/entryTotalsQueries';
import { updateSettings } from '../db/settingsRepository';
import { sumBy } from '../domain/collections';
import { toDate } from '../domain/dates';
import { AppError, assertValid, logError } from '../domain/errors';
import { normalizeName } from '../domain/names';
import { getReportFilter, getReportNameError, getReportRangeErrors } from '../domain/reports';
import { yieldUnlessAborted } from './cancellation';
import { assertPaidPlan } from './planLimits';
import { requireSchoolYear } from './schoolYearService';

// Loaded on first use, which keeps pdf-lib and papaparse out of launch.
const WRITER_LOADERS = {
  attendance: () => import('./reports/attendanceReport'),
  portfolio: () => import('./reports/portfolioReport'),
  csv: () => import('./reports/csvReport'),
};

async function assertNotEmpty(connection, request) {
  const filter = getReportFilter(request);
  const { entryCount } = await countEntries(connection, filter);
  if (entryCount > 0) return;
  const isFiltered = filter.hasPhotos || Boolean(filter.subjectIds);
  throw new AppError('EMPTY_REPORT', `No entry matches filter ${JSON.stringify(filter)}`, {
    userMessage: isFiltered
      ? 'No lessons match the portfolio’s options, so no file was made. Change the options or the dates.'
      : 'There are no lessons in these dates, so no file was made. Choose other dates or log a lesson first.',
  });
}

/** Fills in the default range, and drops the options of a report that has none. */
function resolveRequest(
  { type, schoolYearId, studentId, range, ...options },
  { startDate, endDate },
) {
  return {
    schoolYearId,
    studentId,
    range: range ?? { startDate, endDate },
    ...(type === 'portfolio' && options),
  };
}

/**
 * A request is { type, schoolYearId, studentId, range, isPhotosOnly, subjectIds }. type is a key of
 * WRITER_LOADERS; range defaults to the whole year; a null studentId exports every student's CSV;
 * the last two fields are the portfolio's options.
 */
export function createReportService({ database, device }) {
  async function prepareRequest(connection, input, now) {
    await assertPaidPlan(connection, now, `Report type ${input.type}`);
    const schoolYear = await requireSchoolYear(connection, input.schoolYearId);
    const request = resolveRequest(input, schoolYear);
    assertValid(getReportRangeErrors(request.range, schoolYear));
    await assertNotEmpty(connection, request);
    return { request, schoolYear };
  }

  return {
    /** Counts what each report would hold for { studentId, range } and the portfolio's options. */
    getSummary: ({ studentId, range, ...options }) =>
      database.read(async (connection) => {
        const dailyTotals = await listDailyTotals(
          connection,
          getReportFilter({ studentId, range }),
        );
        return {
          dayCount: new Set(dailyTotals.map((day) => day.date)).size,
          entryCount: sumBy(dailyTotals, (day) => day.entryCount),
          portfolio: await countEntries(
            connection,
            getReportFilter({ studentId, range, ...options }),
          ),
        };
      }),

    /** A blank name is stored as '', so null means that the parent has not been asked. */
    async saveNames({ parentName, schoolName }) {
      assertValid({
        parentName: getReportNameError(parentName),
        schoolName: getReportNameError(schoolName),
      });
      await database.transact((connection) =>
        updateSettings(connection, {
          parentName: normalizeName(parentName),
          schoolName: normalizeName(schoolName),
        }),
      );
    },

    /**
     * Returns the report's files, each { uri, name, mimeType, byteCount }; only a large portfolio has
     * several. A failed or cancelled call leaves no file.
     */
    async create(input, { signal, onProgress = () => {} } = {}) {
      const now = device.clock.getNow();
      const { request, schoolYear } = await database.read((connection) =>
        prepareRequest(connection, input, now),
      );
      // Another app can still be reading an earlier report of the same name.
      const directory = `${EXPORT_DIRECTORY}/${device.createId()}`;
      const job = {
        database,
        device,
        directory,
        schoolYear,
        today: toDate(now),
        signal,
        onProgress,
      };
      try {
        onProgress({ ratio: 0, label: 'Gathering lessons' });
        await yieldUnlessAborted(signal);
        const { writeReport } = await WRITER_LOADERS[input.type]();
        const files = await writeReport(job, request);
        await yieldUnlessAborted(signal);
        return files;
      } catch (error) {
        await device.files
          .remove(device.files.resolveCache(directory))
          .catch((removalError) => logError(`Removing ${directory}`, removalError));
        throw error;
      }
    },

    share: ({ uri, mimeType }) => device.sharing.shareFile(uri, mimeType),
  };
}
