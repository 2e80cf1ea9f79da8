import { inflateSync, ZipPassThrough } from 'fflate';

import { logError } from '../../domain/errors';
import { createBackupError } from './backupErrors';
import { assertWithinLimit } from './format';
import { findDataOffset, readZipDirectory } from './zipDirectory';

/** fflate exposes CRC-32 only as the `crc` of a stream that it writes. */
function calculateCrc(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function decompressFile(bytes, { path, size }) {
  try {
    return inflateSync(bytes, { out: new Uint8Array(size) });
  } catch (error) {
    throw createBackupError('BACKUP_DAMAGED', `Inflating ${path} failed: ${error.message}`);
  }
}

async function readVerifiedFile(readRange, header) {
  assertWithinLimit('fileBytes', Math.max(header.size, header.compressedSize));
  const data = await readRange(await findDataOffset(readRange, header), header.compressedSize);
  const bytes = header.isCompressed ? decompressFile(data, header) : data;
  if (bytes.length !== header.size || calculateCrc(bytes) !== header.crc) {
    throw createBackupError('BACKUP_DAMAGED', `${header.path} does not match its size and CRC`);
  }
  return bytes;
}

/**
 * Opens the zip file at uri for task({ byteCount, headers, readFile }). headers maps each path to
 * its directory header, and readFile(path) returns bytes that match the header's CRC.
 */
export async function readZip(files, uri, task) {
  const byteCount = await files.getSize(uri);
  assertWithinLimit('archiveBytes', byteCount);
  const reader = await files.openReader(uri);

  function readRange(offset, length) {
    if (offset + length <= byteCount) return reader.read(offset, length);
    throw createBackupError('BACKUP_DAMAGED', `Offset ${offset + length} exceeds ${byteCount}`);
  }

  try {
    const headers = await readZipDirectory(readRange, byteCount);
    const readFile = (path) => readVerifiedFile(readRange, headers.get(path));
    return await task({ byteCount, headers, readFile });
  } finally {
    // task may have committed a restore, which a failed close must not report as failed.
    await reader.close().catch((error) => logError(`Closing ${uri}`, error));
  }
}
