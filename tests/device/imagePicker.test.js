import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from '../../src/device/imagePicker';

jest.mock('expo-image-picker');

const CANCELLED = { canceled: true, assets: null };

function createResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 3024, height: 4032 })) };
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, true],
  [{ status: 'denied', granted: false, canAskAgain: true }, false],
  [{ status: 'denied', granted: false, canAskAgain: false }, false],
])('the camera permission %j is reported as %s', async (response, expected) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await imagePicker.requestCameraPermission()).toBe(expected);
});

test.each([
  ['a photo', createResult('file:///a.jpg'), ['file:///a.jpg']],
  ['a cancellation', CANCELLED, []],
])('takePhoto reports %s', async (_, result, expectedUris) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(result);

  expect(await imagePicker.takePhoto()).toEqual(expectedUris);
});

test.each([
  ['photos in order', createResult('file:///b', 'file:///a'), ['file:///b', 'file:///a']],
  ['a cancellation', CANCELLED, []],
])('pickPhotos reports %s', async (_, result, expectedUris) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

  expect(await imagePicker.pickPhotos(5)).toEqual(expectedUris);
});

test.each([
  [3, true],
  [1, false],
])('pickPhotos(%i) limits the selection to images', async (maxCount, allowsMultipleSelection) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  await imagePicker.pickPhotos(maxCount);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      selectionLimit: maxCount,
      allowsMultipleSelection,
    }),
  );
});

test.each([
  ['a recovered photo', createResult('file:///a.jpg'), ['file:///a.jpg']],
  ['no pending result', null, []],
  ['an error result', { code: 'ERR_PICKER', message: 'Failed to read the file' }, []],
])('getPendingPhotos reports %s', async (_, result, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingPhotos()).toEqual(expectedUris);
});
