// fflate reads a zip either whole or by scanning for headers, which bytes inside a stored JPEG can
// imitate. The central directory gives exact positions instead. Offsets follow PKWARE's APPNOTE 4.3.
import { strFromU8 } from 'fflate';

import { createBackupError } from './backupErrors';
import { assertWithinLimit } from './format';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

/** Reads a little-endian unsigned integer of byteCount bytes. */
function readInteger(bytes, offset, byteCount) {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

function hasSignature(bytes, offset, { signature }) {
  return offset >= 0 && readInteger(bytes, offset, 4) === signature;
}

/** Returns the offset of the record that, with its comment, ends tail; -1 without one. */
function findEndRecord(tail) {
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset -= 1) {
    if (!hasSignature(tail, offset, END_RECORD)) continue;
    const commentLength = readInteger(tail, offset + 20, 2);
    if (offset + END_RECORD.length + commentLength === tail.length) return offset;
  }
  return -1;
}

async function locateDirectory(readRange, archiveSize) {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(archiveSize, maxTailLength);
  const tail = await readRange(archiveSize - tailLength, tailLength);
  const endOffset = findEndRecord(tail);
  if (endOffset === -1) {
    const isZip = archiveSize < 4 || hasSignature(await readRange(0, 4), 0, LOCAL_HEADER);
    const code = isZip ? 'BACKUP_TRUNCATED' : 'BACKUP_FOREIGN';
    throw createBackupError(code, `File of ${archiveSize} bytes has no end of central directory`);
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (!hasSignature(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      length: readInteger(tail, endOffset + 12, 4),
      offset: readInteger(tail, endOffset + 16, 4),
    };
  }
  const record = await readRange(readInteger(tail, locatorOffset + 8, 8), ZIP64_END_RECORD_LENGTH);
  return { length: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
}

/** Replaces each placeholder in values, in order, with a 64-bit value from the extra fields. */
function resolveZip64Values(values, extra) {
  let offset = 0;
  while (offset < extra.length && readInteger(extra, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readInteger(extra, offset + 2, 2);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER ? readInteger(extra, offset + 4 + 8 * valueIndex++, 8) : value,
  );
}

function parseDirectoryHeader(bytes) {
  if (!hasSignature(bytes, 0, DIRECTORY_HEADER)) {
    throw createBackupError('BACKUP_DAMAGED', 'Central directory header has no signature');
  }
  const pathEnd = DIRECTORY_HEADER.length + readInteger(bytes, 28, 2);
  const extraEnd = pathEnd + readInteger(bytes, 30, 2);
  const [size, compressedSize, headerOffset] = resolveZip64Values(
    [24, 20, 42].map((offset) => readInteger(bytes, offset, 4)),
    bytes.subarray(pathEnd, extraEnd),
  );
  return {
    path: strFromU8(bytes.subarray(DIRECTORY_HEADER.length, pathEnd)),
    isCompressed: readInteger(bytes, 10, 2) !== 0,
    crc: readInteger(bytes, 16, 4),
    size,
    compressedSize,
    headerOffset,
    headerLength: extraEnd + readInteger(bytes, 32, 2),
  };
}

/** Returns a Map from each file's path to its central directory header. */
export async function readZipDirectory(readRange, archiveSize) {
  const location = await locateDirectory(readRange, archiveSize);
  assertWithinLimit('fileBytes', location.length);
  const bytes = await readRange(location.offset, location.length);
  const headers = new Map();
  let offset = 0;
  while (offset < bytes.length) {
    const header = parseDirectoryHeader(bytes.subarray(offset));
    if (headers.has(header.path)) {
      throw createBackupError('BACKUP_DAMAGED', `Path ${header.path} occurs twice`);
    }
    headers.set(header.path, header);
    offset += header.headerLength;
  }
  return headers;
}

/** Returns the offset of a file's data, which follows its local header. */
export async function findDataOffset(readRange, { headerOffset }) {
  const bytes = await readRange(headerOffset, LOCAL_HEADER.length);
  return headerOffset + bytes.length + readInteger(bytes, 26, 2) + readInteger(bytes, 28, 2);
}
