// A renderer holds a whole batch in memory, and the merge holds a whole volume.
import { groupItems, sumBy } from './collections';
import { partitionItems } from './partition';

const MAX_BATCH_ENTRY_COUNT = 200;
const MAX_BATCH_PHOTO_COUNT = 20;
const MAX_VOLUME_BYTES = 20 * 1000 * 1000;

function isWithinBatchLimit(entries) {
  const photoCount = sumBy(entries, (entry) => entry.photos.length);
  return entries.length <= MAX_BATCH_ENTRY_COUNT && photoCount <= MAX_BATCH_PHOTO_COUNT;
}

function splitIfOversized(entries, getKey) {
  return isWithinBatchLimit(entries) ? [entries] : [...groupItems(entries, getKey).values()];
}

/** Each batch starts a new page, so it ends with a whole month, or else a whole day, where it can. */
export function splitIntoBatches(entries) {
  const groups = splitIfOversized(entries, (entry) => entry.date.slice(0, 7))
    .flatMap((month) => splitIfOversized(month, (entry) => entry.date))
    .flatMap((day) => splitIfOversized(day, (entry) => entry.id));
  return partitionItems(groups, (batch) => isWithinBatchLimit(batch.flat())).map((batch) =>
    batch.flat(),
  );
}

/** Groups printed batches by their byteCount. */
export function splitIntoVolumes(parts) {
  return partitionItems(
    parts,
    (volume) => sumBy(volume, (part) => part.byteCount) <= MAX_VOLUME_BYTES,
  );
}
