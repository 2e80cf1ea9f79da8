import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from 'pdf-lib';

import { AppError, logError } from '../../domain/errors';
import { PAGE_MARGINS, PAGE_SIZE } from '../../print/pageLayout';
import { yieldUnlessAborted } from '../cancellation';
import { assertFreeSpace } from '../photoFiles';
import { writeReportFile } from './reportFiles';

const FOOTER_STYLE = { y: 32, size: 7.5, color: grayscale(0.25) };
const MAX_FOOTER_WIDTH = 440;

async function printToFile(printer, html) {
  try {
    return await printer.printToFile(html);
  } catch (error) {
    logError('Printing a report', error);
    throw new AppError('PRINT_FAILED', `printToFile failed for ${html.length} characters`, {
      userMessage:
        'This phone couldn’t lay out the pages. Close other apps or choose fewer dates, then try again.',
      cause: error,
    });
  }
}

/** Prints html to an intermediate PDF in directory and returns { uri, byteCount }. */
export async function printPart({ device, directory, signal }, html) {
  const { files, printer, createId } = device;
  await yieldUnlessAborted(signal);
  await assertFreeSpace(files, html.length);
  const printedUri = await printToFile(printer, html);
  const uri = files.resolveCache(`${directory}/${createId()}.pdf`);
  try {
    await files.move(printedUri, uri);
  } finally {
    await files.remove(printedUri);
  }
  return { uri, byteCount: await files.getSize(uri) };
}

/** A standard font throws on a character that it lacks, so such a name is left out of the footer. */
function getFooterText(font, studentName, title) {
  const codePoints = font.getCharacterSet();
  const text = `${studentName} · ${title}`;
  const isPrintable =
    Array.from(text).every((character) => codePoints.includes(character.codePointAt(0))) &&
    font.widthOfTextAtSize(text, FOOTER_STYLE.size) <= MAX_FOOTER_WIDTH;
  return isPrintable ? text : title;
}

// Support for CSS page counters varies between WebViews, and a counter restarts in each part.
async function stampFooters(document, studentName, title) {
  const font = await document.embedFont(StandardFonts.Helvetica);
  const footerText = getFooterText(font, studentName, title);
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const pageNumber = `Page ${index + 1} of ${pages.length}`;
    const x =
      PAGE_SIZE.width - PAGE_MARGINS.right - font.widthOfTextAtSize(pageNumber, FOOTER_STYLE.size);
    page.setFont(font);
    page.drawText(footerText, { ...FOOTER_STYLE, x: PAGE_MARGINS.left });
    page.drawText(pageNumber, { ...FOOTER_STYLE, x });
  });
}

/** Merges parts into one report file with numbered pages, and deletes them. */
export async function mergeParts(
  { device, directory, signal },
  parts,
  { baseName, studentName, title },
) {
  const { files } = device;
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const { uri } of parts) {
    await yieldUnlessAborted(signal);
    const part = await PDFDocument.load(await files.readBytes(uri), {
      parseSpeed: ParseSpeeds.Fast,
    });
    for (const page of await document.copyPages(part, part.getPageIndices()))
      document.addPage(page);
    await files.remove(uri);
  }
  await stampFooters(document, studentName, title);
  document.setTitle(`${studentName} · ${title}`);
  document.setCreator('Hearthbook');
  // Object streams are compressed in JavaScript, which is slow and saves little beside photos.
  const bytes = await document.save({ useObjectStreams: false });
  return writeReportFile(files, directory, {
    name: `${baseName}.pdf`,
    mimeType: 'application/pdf',
    bytes,
  });
}
