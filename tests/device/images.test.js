import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../../src/device/images';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/source.heic';
const RESULT_URI = 'file:///cache/ImageManipulator/result.jpg';
const FORMAT = { maxEdge: 1600, quality: 0.8 };

/** Stands in for the native context, whose resize also upscales, and distorts given both edges. */
function mockSourceImage(sourceSize) {
  let size = sourceSize;
  const renderedImages = [];
  const saveAsync = jest.fn(async () => ({ uri: RESULT_URI, base64: null }));
  const context = {
    resize({ width, height }) {
      const ratio = size.width / size.height;
      size = { width: width ?? height * ratio, height: height ?? width / ratio };
    },
    renderAsync: jest.fn(async () => {
      const renderedSize = size;
      const image = {
        ...renderedSize,
        saveAsync: async (options) => ({ ...(await saveAsync(options)), ...renderedSize }),
        release: jest.fn(),
      };
      renderedImages.push(image);
      return image;
    }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, renderedImages, saveAsync };
}

test.each([
  ['reduces a landscape image', { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
  ['reduces a portrait image', { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
  ['reduces a square image', { width: 2000, height: 2000 }, { width: 1600, height: 1600 }],
  ['does not upscale a small image', { width: 600, height: 800 }, { width: 600, height: 800 }],
])('%s', async (_, sourceSize, expectedSize) => {
  mockSourceImage(sourceSize);

  expect(await images.resize(SOURCE_URI, FORMAT)).toEqual({ uri: RESULT_URI, ...expectedSize });
});

test('re-encodes a small image too, which drops its location data', async () => {
  const { saveAsync } = mockSourceImage({ width: 600, height: 800 });

  await images.resize(SOURCE_URI, FORMAT);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the context and both bitmaps', async () => {
  const { context, renderedImages } = mockSourceImage({ width: 4032, height: 3024 });

  await images.resize(SOURCE_URI, FORMAT);

  const releaseCounts = [context, ...renderedImages].map(
    ({ release }) => release.mock.calls.length,
  );
  expect(releaseCounts).toEqual([1, 1, 1]);
});

test('rejects a missing file and releases the context', async () => {
  const { context } = mockSourceImage({ width: 600, height: 800 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(images.resize(SOURCE_URI, FORMAT)).rejects.toThrow('Could not load the image');

  expect(context.release).toHaveBeenCalledTimes(1);
});
