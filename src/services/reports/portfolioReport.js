import { logError } from '../../domain/errors';
import { splitIntoBatches, splitIntoVolumes } from '../../domain/portfolioBatches';
import { formatReportPeriod, getReportBaseName } from '../../domain/reports';
import { formatNumber } from '../../domain/text';
import { PORTFOLIO_TITLE, renderCoverDocument } from '../../print/portfolio/coverDocument';
import { renderLessonsDocument } from '../../print/portfolio/lessonsDocument';
import { yieldUnlessAborted } from '../cancellation';
import { assertFreeSpace } from '../photoFiles';
import { mergeParts, printPart } from './pdfFiles';
import { loadPortfolioReport } from './reportData';

const PRINT_PHOTO_FORMAT = { maxEdge: 800, quality: 0.6 };
const MAX_PRINT_PHOTO_BYTES = 500 * 1000;
/** The share of the progress bar that printing takes; merging takes the rest. */
const PRINT_RATIO = 0.85;

/** Returns { base64, width, height } at print size, or null for a missing or damaged file. */
async function loadImage({ files, images }, photo) {
  const sourceUri = files.resolveDocument(photo.fileUri);
  if (!(await files.exists(sourceUri))) return null;
  // A full disk fails the report here; in resize it would pass for a damaged photo.
  await assertFreeSpace(files, MAX_PRINT_PHOTO_BYTES);
  const image = await images
    .resize(sourceUri, PRINT_PHOTO_FORMAT)
    .catch((error) => logError(`Resizing photo ${photo.id}`, error));
  if (!image) return null;
  try {
    return { base64: await files.readBase64(image.uri), width: image.width, height: image.height };
  } finally {
    await files.remove(image.uri);
  }
}

/** Loads one photo at a time, as resizing decodes it at full resolution. */
async function attachImages({ device, signal }, entries) {
  const entriesWithImages = [];
  for (const entry of entries) {
    const images = [];
    for (const photo of entry.photos) {
      await yieldUnlessAborted(signal);
      images.push(await loadImage(device, photo));
    }
    entriesWithImages.push({ ...entry, images });
  }
  return entriesWithImages;
}

/** Returns a { uri, byteCount, startDate, endDate } for each batch. */
async function printBatches(job, entries) {
  const parts = [];
  let printedCount = 0;
  for (const batch of splitIntoBatches(entries)) {
    job.onProgress({
      ratio: (PRINT_RATIO * printedCount) / entries.length,
      label: `Adding lesson ${formatNumber(printedCount + 1)} of ${formatNumber(entries.length)}`,
    });
    const html = renderLessonsDocument(
      await attachImages(job, batch),
      entries[printedCount - 1]?.date,
    );
    const part = await printPart(job, html);
    parts.push({ ...part, startDate: batch[0].date, endDate: batch[batch.length - 1].date });
    printedCount += batch.length;
  }
  return parts;
}

async function writeVolume(job, report, { parts, number, count }) {
  const { heading } = report;
  const range = { startDate: parts[0].startDate, endDate: parts[parts.length - 1].endDate };
  const volumeNames = count > 1 ? [`Volume ${number} of ${count}`] : [];
  const cover = await printPart(job, renderCoverDocument(report, { number, count, range }));
  const file = await mergeParts(job, [cover, ...parts], {
    baseName: [getReportBaseName({ ...heading, title: PORTFOLIO_TITLE }), ...volumeNames].join(
      ' - ',
    ),
    studentName: heading.studentName,
    title: [PORTFOLIO_TITLE, formatReportPeriod(heading), ...volumeNames].join(' · '),
  });
  return { ...file, range };
}

/** Returns one file for each volume, with the range of dates that it holds. */
export async function writeReport(job, request) {
  const { database, today, onProgress } = job;
  const report = await database.read((connection) =>
    loadPortfolioReport(connection, request, today),
  );
  const volumes = splitIntoVolumes(await printBatches(job, report.entries));
  const count = volumes.length;
  const files = [];
  for (const [index, parts] of volumes.entries()) {
    onProgress({
      ratio: PRINT_RATIO + ((1 - PRINT_RATIO) * index) / count,
      label: count > 1 ? `Finishing volume ${index + 1} of ${count}` : 'Numbering the pages',
    });
    files.push(await writeVolume(job, report, { parts, number: index + 1, count }));
  }
  return files;
}
