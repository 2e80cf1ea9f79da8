import { assertFreeSpace } from '../photoFiles';

/** Writes a finished report into directory and returns { uri, name, mimeType, byteCount }. */
export async function writeReportFile(files, directory, { name, mimeType, bytes }) {
  const uri = files.resolveCache(`${directory}/${name}`);
  await assertFreeSpace(files, bytes.length);
  await files.writeBytes(uri, bytes);
  // A full disk can truncate a file without an error.
  const byteCount = await files.getSize(uri);
  if (byteCount !== bytes.length)
    throw new Error(`Wrote ${byteCount} of ${bytes.length} bytes to ${uri}`);
  return { uri, name, mimeType, byteCount };
}
