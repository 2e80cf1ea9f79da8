import { strFromU8, strToU8, Zip, ZipPassThrough } from 'fflate';

import { readZip } from '../../src/services/backup/zipReader';

const PADDING_CHUNK = new Uint8Array(2 ** 26);
const PADDING_CHUNK_COUNT = 65;

/** Returns a file system with one zip, in which over 4 GiB of zeros, not kept, precede a file. */
function createSparseZip(path, text) {
  const chunks = [];
  let size = 0;
  const zip = new Zip((_error, bytes) => {
    if (bytes !== PADDING_CHUNK) chunks.push({ start: size, bytes });
    size += bytes.length;
  });
  const paddingSize = PADDING_CHUNK.length * PADDING_CHUNK_COUNT;
  const padding = { filename: 'padding', compression: 0, crc: 0, size: paddingSize };
  zip.add(padding);
  for (let count = 1; count <= PADDING_CHUNK_COUNT; count += 1) {
    padding.ondata(null, PADDING_CHUNK, count === PADDING_CHUNK_COUNT);
  }
  const file = new ZipPassThrough(path);
  zip.add(file);
  file.push(strToU8(text), true);
  zip.end();

  function getByte(offset) {
    const { start, bytes } = chunks.findLast((chunk) => chunk.start <= offset);
    return bytes[offset - start] ?? 0;
  }
  const reader = {
    read: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => getByte(offset + index)),
    close: async () => {},
  };
  return { getSize: async () => size, openReader: async () => reader };
}

test('reads a file that starts beyond 4 GiB', async () => {
  const files = createSparseZip('manifest.json', '{"format":"test"}');

  const bytes = await readZip(files, 'large.zip', (zip) => zip.readFile('manifest.json'));

  expect(await files.getSize()).toBeGreaterThan(2 ** 32);
  expect(strFromU8(bytes)).toBe('{"format":"test"}');
});
