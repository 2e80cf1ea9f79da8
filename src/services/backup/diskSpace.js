import { formatFileSize } from '../../domain/backups';
import { AppError } from '../../domain/errors';
import { assertFreeSpace } from '../photoFiles';

/** Like assertFreeSpace, with a message that gives the size, which can be gigabytes. */
export async function assertSpaceForBackup(files, byteCount) {
  try {
    await assertFreeSpace(files, byteCount);
  } catch (error) {
    if (error.code !== 'LOW_STORAGE') throw error;
    throw new AppError(error.code, error.message, {
      userMessage: `This phone is low on storage, and this backup takes about ${formatFileSize(byteCount)}. Free some space and try again.`,
    });
  }
}

/** A full disk can truncate a file without an error. */
export async function assertFileSize(files, uri, expectedSize) {
  const actualSize = await files.getSize(uri);
  if (actualSize !== expectedSize) {
    throw new Error(`Wrote ${actualSize} of ${expectedSize} bytes to ${uri}`);
  }
}
