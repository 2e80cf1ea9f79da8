import { Zip, ZipPassThrough } from 'fflate';

import { assertFileSize } from './diskSpace';
import { assertWithinLimit } from './format';

/**
 * Writes a zip file at uri and returns the result of task(addFile). addFile(path, bytes) stores one
 * file uncompressed, and has written it when it resolves.
 */
export async function writeZip(files, uri, task) {
  const writer = await files.openWriter(uri);
  const pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      assertWithinLimit('fileBytes', chunk.length);
      assertWithinLimit('archiveBytes', byteCount);
      await writer.write(chunk);
    }
  }

  function addFile(path, bytes) {
    const file = new ZipPassThrough(path);
    zip.add(file);
    file.push(bytes, true);
    return flushChunks();
  }

  let result;
  try {
    result = await task(addFile);
    zip.end();
    await flushChunks();
  } finally {
    await writer.close();
  }
  await assertFileSize(files, uri, byteCount);
  return result;
}
