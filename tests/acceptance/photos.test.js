import { screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { silenceWarnings } from '../support/failures';
import { listStoredFiles, writePickedImage } from '../support/photos';
import { press, relaunchApp, renderApp, typeText } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const CAMERA_BUTTON = 'Take a photo with the camera';

async function openFilledForm() {
  const context = await createTestContext();
  await renderApp(context);
  await fillNewLesson();
  return context;
}

async function attachPhotos(context, photoCount) {
  context.device.imagePicker.pickPhotos = () =>
    Promise.all(Array.from({ length: photoCount }, () => writePickedImage(context)));
  await press('Choose from library');
}

function countFormPhotos() {
  return screen.queryAllByRole('button', { name: /Remove photo/ }).length;
}

test('saves attached photos and empties the drafts directory', async () => {
  const context = await openFilledForm();
  await attachPhotos(context, 2);

  await press('Save lesson');

  expect(await context.services.entries.count({})).toEqual({ entryCount: 1, photoCount: 2 });
  expect(await listStoredFiles(context, 'drafts')).toEqual([]);
});

test('takes five photos when the picker returns more, then offers no more', async () => {
  const context = await openFilledForm();

  await attachPhotos(context, 6);

  expect(countFormPhotos()).toBe(5);
  expect(screen.queryByRole('button', { name: 'Choose from library' })).toBeNull();
});

test('removes one photo with its files', async () => {
  const context = await openFilledForm();
  await attachPhotos(context, 2);

  await press('Remove photo 1');

  expect(countFormPhotos()).toBe(1);
  expect(await listStoredFiles(context, 'drafts')).toHaveLength(2);
});

test('removes the photos of a discarded draft', async () => {
  const context = await openFilledForm();
  await attachPhotos(context, 1);

  await press('Close');
  await press('Discard');

  expect(await listStoredFiles(context, 'drafts')).toEqual([]);
});

test('saves the lesson without the photo on low storage and says so', async () => {
  silenceWarnings();
  const context = await openFilledForm();
  await attachPhotos(context, 1);
  context.device.files.getAvailableBytes = async () => 1024;

  await press('Save lesson');

  expect(await context.services.entries.count({})).toEqual({ entryCount: 1, photoCount: 0 });
  expect(screen.getByText(/Lesson saved without 1 photo.*low on storage/)).toBeOnTheScreen();
});

test('explains a photo that cannot be attached on low storage', async () => {
  silenceWarnings();
  const context = await openFilledForm();
  context.device.files.getAvailableBytes = async () => 1024;

  await attachPhotos(context, 1);

  expect(
    screen.getByText(/1 photo couldn’t be added\. This phone is low on storage/),
  ).toBeOnTheScreen();
});

describe('with the camera permission denied', () => {
  async function openDeniedDialog() {
    const context = await openFilledForm();
    context.device.imagePicker.requestCameraPermission = async () => false;
    await press(CAMERA_BUTTON);
    return context;
  }

  test('offers the library', async () => {
    await attachPhotos(await openDeniedDialog(), 1);

    expect(countFormPhotos()).toBe(1);
  });

  test('offers Settings', async () => {
    const { device } = await openDeniedDialog();
    const openSettingsSpy = jest.spyOn(device.links, 'openSettings');

    await press('Open Settings');

    expect(openSettingsSpy).toHaveBeenCalledTimes(1);
  });
});

describe('after the app is killed while the camera is open', () => {
  async function killAppInCamera(getPendingPhotos) {
    const context = await openFilledForm();
    await typeText('Notes', 'Pond water');
    await attachPhotos(context, 1);
    context.device.imagePicker.takePhoto = () => new Promise(() => {});
    await press(CAMERA_BUTTON);
    context.device.imagePicker.getPendingPhotos = () => getPendingPhotos(context);
    await relaunchApp(context);
    return context;
  }

  test('the draft is back with its earlier photo and the new one', async () => {
    const context = await killAppInCamera(async (killedContext) => [
      await writePickedImage(killedContext),
    ]);

    await press('Save lesson');

    expect(await context.services.entries.list({})).toMatchObject([
      { notes: 'Pond water', photos: [{}, {}] },
    ]);
    expect(await listStoredFiles(context)).toHaveLength(4);
  });

  test('the draft is back when the new photo cannot be recovered', async () => {
    silenceWarnings();

    const context = await killAppInCamera(() => Promise.reject(new Error('Result expired')));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pond water');
    expect(await listStoredFiles(context, 'drafts')).toHaveLength(2);
  });
});
