import { PDFDocument } from 'pdf-lib';

import { createNodePrinter } from '../../dev/node/printer';
import { EXPORT_DIRECTORY } from '../../src/config/storageLocations';
import { createTestContext } from './testContext';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&amp;': '&' };

/** Prints every document as one blank page, padded with spaces to byteCount. */
export function createStubPrinter({ files, createId }, byteCount = 2000) {
  return {
    async printToFile() {
      const document = await PDFDocument.create();
      document.addPage();
      const bytes = new Uint8Array(byteCount).fill(32);
      bytes.set(await document.save({ objectsPerTick: Infinity }));
      const uri = files.resolveCache(`Print/${createId()}.pdf`);
      await files.writeBytes(uri, bytes);
      return uri;
    },
  };
}

/**
 * Returns a test context whose parent has already been asked for names, with spies on printToFile
 * and shareFile. The printer is a stub unless usesChromium is set.
 */
export async function createReportContext({ usesChromium = false, settings, ...options } = {}) {
  const context = await createTestContext({
    settings: { entitlement: 'lifetime', parentName: '', schoolName: '', ...settings },
    ...options,
  });
  const { device } = context;
  device.printer = usesChromium ? createNodePrinter(device.files) : createStubPrinter(device);
  return {
    ...context,
    printToFile: jest.spyOn(device.printer, 'printToFile'),
    shareFile: jest.spyOn(device.sharing, 'shareFile'),
  };
}

/** Creates a report for the first student and the active year; returns its files. */
export function createReport({ services, student, schoolYear }, request, options) {
  return services.reports.create(
    { schoolYearId: schoolYear.id, studentId: student.id, ...request },
    options,
  );
}

export function getPrintedHtml({ printToFile }) {
  return printToFile.mock.calls.map(([html]) => html).join('');
}

/** Returns the text of every printed document, with one space between any two words or cells. */
export function getPrintedText(context) {
  return getPrintedHtml(context)
    .replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ')
    .replace(/&\w+;|&#39;/g, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ');
}

export async function readText({ device }, uri) {
  return Buffer.from(await device.files.readBytes(uri)).toString('utf8');
}

export async function readPdf({ device }, uri) {
  return PDFDocument.load(await device.files.readBytes(uri), { parseSpeed: Infinity });
}

/** Lists what is in the cache directories that a report writes to. */
export async function listCacheNames({ device: { files } }) {
  const directories = [EXPORT_DIRECTORY, 'Print', 'ImageManipulator'];
  const names = await Promise.all(
    directories.map((directory) => files.listNames(files.resolveCache(directory))),
  );
  return names.flat();
}
