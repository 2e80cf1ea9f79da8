// A photo is two files, fileUri and thumbnailUri, both relative to the documents directory.
import { AppError, logError } from '../domain/errors';

const PHOTO_FORMAT = { maxEdge: 1600, quality: 0.8 };
const THUMBNAIL_FORMAT = { maxEdge: 240, quality: 0.7 };

/** Space that a photo must leave free, so that the database can still save the lesson. */
const RESERVED_BYTES = 10 * 1024 * 1024;

export function getPhotoPaths(directory, id) {
  return { fileUri: `${directory}/${id}.jpg`, thumbnailUri: `${directory}/${id}-thumbnail.jpg` };
}

export function listPhotoPaths(photos) {
  return photos.flatMap((photo) => [photo.fileUri, photo.thumbnailUri]);
}

/** Throws LOW_STORAGE when writing byteCount bytes would leave less than RESERVED_BYTES free. */
export async function assertFreeSpace(files, byteCount) {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes === null || availableBytes >= byteCount + RESERVED_BYTES) return;
  throw new AppError(
    'LOW_STORAGE',
    `availableBytes ${availableBytes} is too low for ${byteCount}`,
    {
      userMessage: 'This phone is low on storage. Free some space and try again.',
    },
  );
}

/** Copies through a temporary name and checks the size, as a full disk can truncate silently. */
async function copyVerified(files, sourceUri, destinationPath) {
  const destinationUri = files.resolveDocument(destinationPath);
  const temporaryUri = files.resolveDocument(`${destinationPath}.tmp`);
  const expectedSize = await files.getSize(sourceUri);
  await assertFreeSpace(files, expectedSize);
  try {
    await files.copy(sourceUri, temporaryUri);
    const actualSize = await files.getSize(temporaryUri);
    if (actualSize !== expectedSize) {
      throw new Error(`Copied ${actualSize} of ${expectedSize} bytes to ${destinationPath}`);
    }
    await files.move(temporaryUri, destinationUri);
  } finally {
    await files.remove(temporaryUri);
  }
}

/** Deletes files that no row names. A failure leaves an orphan, which the next launch removes. */
export async function removePhotoFiles(files, photos) {
  for (const path of listPhotoPaths(photos)) {
    await files
      .remove(files.resolveDocument(path))
      .catch((error) => logError(`Removing ${path}`, error));
  }
}

/** Runs writeFiles, and deletes whatever it wrote to paths when it fails. */
async function writeBothOrNeither(files, paths, writeFiles) {
  try {
    return await writeFiles();
  } catch (error) {
    await removePhotoFiles(files, [paths]);
    throw error;
  }
}

async function writeResized({ files, images }, sourceUri, format, destinationPath) {
  const { uri, width, height } = await images.resize(sourceUri, format);
  try {
    await copyVerified(files, uri, destinationPath);
  } finally {
    await files.remove(uri);
  }
  return { width, height };
}

/** Re-encodes the image at sourceUri as a photo and its thumbnail in directory. */
export function createPhoto(device, sourceUri, directory) {
  const id = device.createId();
  const paths = getPhotoPaths(directory, id);
  return writeBothOrNeither(device.files, paths, async () => {
    const size = await writeResized(device, sourceUri, PHOTO_FORMAT, paths.fileUri);
    const photoUri = device.files.resolveDocument(paths.fileUri);
    await writeResized(device, photoUri, THUMBNAIL_FORMAT, paths.thumbnailUri);
    return { id, ...paths, ...size, takenAt: device.clock.getNow() };
  });
}

/** Returns a copy of photo with its own id and its own files in directory. */
export function copyPhoto({ files, createId }, photo, directory) {
  const id = createId();
  const paths = getPhotoPaths(directory, id);
  return writeBothOrNeither(files, paths, async () => {
    await copyVerified(files, files.resolveDocument(photo.fileUri), paths.fileUri);
    await copyVerified(files, files.resolveDocument(photo.thumbnailUri), paths.thumbnailUri);
    return { ...photo, id, ...paths };
  });
}
