import { formatNumber } from '../../domain/text';
import { yieldUnlessAborted } from '../cancellation';
import { RECORDS_PER_PAGE, sumRecordCounts } from './format';

/** A photo takes about as long to process as this many records. */
const RECORDS_PER_PHOTO = RECORDS_PER_PAGE / 2;

/** Reports one pass over the records and then the photos. Each report can throw CANCELLED. */
export function createProgressReporter(recordCounts, { signal, onProgress } = {}) {
  const totalWork = sumRecordCounts(recordCounts) + recordCounts.photos * RECORDS_PER_PHOTO;
  let completedWork = 0;
  let photoNumber = 0;

  function reportWork(work, label) {
    completedWork += work;
    onProgress?.({ ratio: completedWork / totalWork, label });
    return yieldUnlessAborted(signal);
  }

  return {
    reportRecords: (recordCount) => reportWork(recordCount, 'Lessons and other records'),

    reportPhoto() {
      photoNumber += 1;
      const label = `Work sample ${formatNumber(photoNumber)} of ${formatNumber(recordCounts.photos)}`;
      return reportWork(RECORDS_PER_PHOTO, label);
    },
  };
}
