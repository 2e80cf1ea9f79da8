import { randomUUID } from 'node:crypto';

import jpeg from 'jpeg-js';

function scalePixels(image, scale) {
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const source = new Uint32Array(image.data.buffer);
  const pixels = new Uint32Array(width * height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      pixels[row * width + column] =
        source[Math.floor(row / scale) * image.width + Math.floor(column / scale)];
    }
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** The interface of src/device/images.js, for JPEG files only. */
export function createNodeImages(files) {
  return {
    async resize(sourceUri, { maxEdge, quality }) {
      const source = jpeg.decode(await files.readBytes(sourceUri), { useTArray: true });
      const image = scalePixels(
        source,
        Math.min(1, maxEdge / Math.max(source.width, source.height)),
      );
      const uri = files.resolveCache(`ImageManipulator/${randomUUID()}.jpg`);
      await files.writeBytes(uri, jpeg.encode(image, quality * 100).data);
      return { uri, width: image.width, height: image.height };
    },
  };
}
