import { randomUUID } from 'node:crypto';

import jpeg from 'jpeg-js';

import { PHOTO_DIRECTORY } from '../../src/config/storageLocations';

/** Writes a gray JPEG where the image picker would, and returns its URI. */
export async function writePickedImage(
  { device },
  { width = 40, height = 30, brightness = 128 } = {},
) {
  const uri = device.files.resolveCache(`ImagePicker/${randomUUID()}.jpg`);
  const data = new Uint8Array(width * height * 4).fill(brightness);
  await device.files.writeBytes(uri, jpeg.encode({ width, height, data }).data);
  return uri;
}

/** Returns a photo for the `photos` of a lesson. */
export async function createDraftPhoto(context, imageOptions) {
  return context.services.drafts.addPhoto(await writePickedImage(context, imageOptions));
}

/** Lists the files in directory as sorted paths relative to the documents directory. */
export async function listStoredFiles({ device: { files } }, directory = PHOTO_DIRECTORY) {
  const names = await files.listNames(files.resolveDocument(directory));
  return names.map((name) => `${directory}/${name}`).sort();
}
