import { fireEvent, screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { failNextStatement, silenceWarnings } from '../support/failures';
import { listLogRows } from '../support/log';
import { createDraftPhoto, listStoredFiles, writePickedImage } from '../support/photos';
import { press, renderApp, typeText } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

async function openLesson({ photoCount = 0, target, ...lesson } = {}) {
  const context = await createTestContext({ target });
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createDraftPhoto(context)),
  );
  const [entryId] = await logLessons(context, [{ ...lesson, photos }]);
  await renderApp(context, `/entries/${entryId}`);
  return { ...context, entryId };
}

async function deleteOpenLesson() {
  await press('Delete lesson');
  await press('Delete');
}

describe('in airplane mode', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

  function failRequest() {
    throw new TypeError('Network request failed');
  }

  async function launchOffline() {
    const context = await createTestContext();
    context.device.billing.setMode('unavailable');
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, { value: failRequest, configurable: true });
    }
    await renderApp(context, '/log');
    return context;
  }

  afterEach(() => {
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
    }
  });

  test('acceptance 11: a lesson is logged, edited and deleted', async () => {
    const context = await launchOffline();

    await fillNewLesson({ subject: 'Math', hours: '1' });
    await press('Save lesson');
    expect(listLogRows()).toEqual(['Math, Ada, 1 hour']);

    await press('Math, Ada, 1 hour');
    await press('Edit');
    await typeText('Hours', '2.5');
    await press('Save changes');
    await press('Back');
    expect(listLogRows()).toEqual(['Math, Ada, 2.5 hours']);

    await press('Math, Ada, 2.5 hours');
    await deleteOpenLesson();
    expect(screen.getByText('No lessons in 2026–27')).toBeVisible();
    expect(await context.services.entries.list({})).toEqual([]);
  });

  test('acceptance 11: editing and deleting a lesson removes its photo files', async () => {
    const context = await launchOffline();
    context.device.imagePicker.pickPhotos = () =>
      Promise.all([writePickedImage(context), writePickedImage(context)]);

    await fillNewLesson();
    await press('Choose from library');
    await press('Save lesson');
    expect(await listStoredFiles(context)).toHaveLength(4);

    await press('Math, Ada, 1 hour, 2 photos');
    await press('Edit');
    await press('Remove photo 1');
    await press('Save changes');
    expect(await listStoredFiles(context)).toHaveLength(2);

    await deleteOpenLesson();
    expect(await listStoredFiles(context)).toEqual([]);
  });
});

test('shows every field', async () => {
  await openLesson({ date: '2027-01-19', hours: 0.75, notes: 'Long division' });

  const fields = ['Math', '0.75 h', 'Ada', 'Tuesday, Jan 19, 2027', '2026–27 school year'];
  for (const text of [...fields, 'Long division']) expect(screen.getByText(text)).toBeVisible();
});

test('says that a lesson is in no school year', async () => {
  await openLesson({ date: '2026-06-30' });

  expect(screen.getByText('No school year')).toBeVisible();
});

test('shows Away from home in Missouri', async () => {
  await openLesson({ isAwayFromHome: true, target: { stateCode: 'MO' } });

  expect(screen.getByText('Away from home')).toBeVisible();
});

test('omits the location where the state tracks no core hours', async () => {
  await openLesson({ isAwayFromHome: true, target: { stateCode: 'CO' } });

  expect(screen.getByText('2026–27 school year')).toBeVisible();
  expect(screen.queryByText(/Away from home|At home/)).toBeNull();
});

test('explains a lesson that does not exist', async () => {
  await renderApp(await createTestContext(), '/entries/unknown');

  expect(screen.getByText('Lesson not found')).toBeVisible();
});

test('Log again saves the subject and hours for today, without notes or photos', async () => {
  const lesson = { date: '2027-01-19', hours: 1.5, notes: 'Long division', photoCount: 1 };
  const { services, subjects } = await openLesson(lesson);

  await press('Log again');
  await press('Save lesson');

  expect(await services.entries.list({ startDate: '2027-01-20' })).toMatchObject([
    { date: '2027-01-21', subjectId: subjects.Math.id, hours: 1.5, notes: '', photos: [] },
  ]);
});

test('a cancelled edit keeps the original photos', async () => {
  const context = await openLesson({ photoCount: 2 });
  const originalFiles = await listStoredFiles(context);
  context.device.imagePicker.pickPhotos = async () => [await writePickedImage(context)];
  await press('Edit');
  await press('Remove photo 1');
  await press('Remove photo 1');
  await press('Choose from library');

  await press('Close');
  await press('Discard');

  expect(screen.getAllByRole('button', { name: /^View photo/ })).toHaveLength(2);
  expect(await listStoredFiles(context)).toEqual(originalFiles);
});

test('keeps the lesson when the deletion is cancelled', async () => {
  const { services, entryId } = await openLesson();
  await press('Delete lesson');

  await press('Cancel');

  expect(await services.entries.get(entryId)).not.toBeNull();
});

test('keeps the lesson on screen and says so when the deletion fails', async () => {
  const context = await openLesson();
  silenceWarnings();
  failNextStatement(context, 'DELETE FROM entries');

  await deleteOpenLesson();

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
});

describe('photo viewer', () => {
  const getShownPhoto = () => screen.getByLabelText(/^Photo /);

  test('opens on the pressed photo and hides the others from a screen reader', async () => {
    await openLesson({ photoCount: 3 });

    await press('View photo 2 of 3');

    expect(getShownPhoto()).toHaveAccessibleName('Photo 2 of 3');
  });

  test('pages with a button', async () => {
    await openLesson({ photoCount: 2 });
    await press('View photo 1 of 2');

    await press('Next photo');

    expect(getShownPhoto()).toHaveAccessibleName('Photo 2 of 2');
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('shows a placeholder for a file that does not load', async () => {
    await openLesson({ photoCount: 1 });
    await press('View photo 1 of 1');

    fireEvent(getShownPhoto(), 'error', { nativeEvent: { error: 'File not found' } });

    expect(screen.getByRole('img', { name: 'Photo missing' })).toBeOnTheScreen();
  });

  test('explains a photo that does not exist', async () => {
    await renderApp(await createTestContext(), '/photos?entryId=unknown&photoId=unknown');

    expect(screen.getByText('Photo not found')).toBeVisible();
  });
});
