import fs from 'node:fs';
import path from 'node:path';

import { createNodeFiles } from '../../dev/node/files';
import { launchApp } from '../../src/launch';
import { failNextStatement, silenceWarnings } from '../support/failures';
import { createDraftPhoto, listStoredFiles } from '../support/photos';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createTestContext, logLessons } from '../support/testContext';

async function listRowPaths({ services }) {
  const entries = await services.entries.list({});
  return entries
    .flatMap(({ photos }) => photos.flatMap((photo) => [photo.fileUri, photo.thumbnailUri]))
    .sort();
}

async function createSiblingLessons() {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  const studentIds = context.students.map(({ id }) => id);
  const entryIds = await logLessons(context, [
    { studentIds, photos: [await createDraftPhoto(context)] },
  ]);
  return { ...context, entryIds };
}

/** Makes call number callNumber of a files method run replacement, and the others the real method. */
function replaceCall(files, methodName, callNumber, replacement) {
  const method = files[methodName];
  const spy = jest.spyOn(files, methodName);
  spy.mockImplementation((...args) =>
    (spy.mock.calls.length === callNumber ? replacement : method)(...args),
  );
}

async function rejectWrite() {
  throw new Error('No space left on device');
}

test('reduces the longer edge of a photo to 1,600 pixels', async () => {
  const photo = await createDraftPhoto(await createTestContext(), { width: 100, height: 3200 });

  expect(photo).toMatchObject({ width: 50, height: 1600 });
});

test('keeps the photo of one student when the entry of the other is deleted', async () => {
  const context = await createSiblingLessons();

  await context.services.entries.delete(context.entryIds[0]);

  expect(await listRowPaths(context)).toHaveLength(2);
  expect(await listStoredFiles(context)).toEqual(await listRowPaths(context));
});

test('removes only the files of a deleted student', async () => {
  const context = await createSiblingLessons();

  await context.services.students.delete(context.students[1].id);

  expect(await listRowPaths(context)).toHaveLength(2);
  expect(await listStoredFiles(context)).toEqual(await listRowPaths(context));
});

test('removes the files of a photo that an edit replaces', async () => {
  const context = await createTestContext();
  const [id] = await logLessons(context, [{ photos: [await createDraftPhoto(context)] }]);

  await context.services.entries.update({
    id,
    photos: [await createDraftPhoto(context, { width: 64 })],
  });

  expect((await context.services.entries.get(id)).photos).toMatchObject([{ width: 64 }]);
  expect(await listStoredFiles(context)).toEqual(await listRowPaths(context));
});

test('does not bring back the row of a photo that another edit deleted', async () => {
  const context = await createTestContext();
  const [id] = await logLessons(context, [{ photos: [await createDraftPhoto(context)] }]);
  const { photos: stalePhotos } = await context.services.entries.get(id);
  await context.services.entries.update({ id, photos: [] });

  await context.services.entries.update({ id, photos: stalePhotos });

  expect(await listRowPaths(context)).toEqual([]);
});

test('opens a photo after the documents directory changes its absolute path', async () => {
  const context = await createSiblingLessons();
  const [photo] = (await context.services.entries.get(context.entryIds[0])).photos;
  const expectedBytes = await context.device.files.readBytes(
    context.device.files.resolveDocument(photo.fileUri),
  );
  const movedDirectory = path.join(createTemporaryDirectory(), 'container');
  fs.renameSync(context.rootDirectory, movedDirectory);
  const files = createNodeFiles(movedDirectory);

  await launchApp({ ...context.device, files });

  expect(await files.readBytes(files.resolveDocument(photo.fileUri))).toEqual(expectedBytes);
});

describe.each([
  ['the space check', 'getAvailableBytes', 1, async () => 0],
  ['copying the photo', 'copy', 1, rejectWrite],
  ['a truncated copy', 'copy', 1, async (_sourceUri, uri) => fs.writeFileSync(uri, 'JF')],
  ['renaming the photo', 'move', 1, rejectWrite],
  ['copying the thumbnail', 'copy', 2, rejectWrite],
  ['renaming the thumbnail', 'move', 2, rejectWrite],
])('when saving a photo fails at %s', (_stepName, methodName, callNumber, replacement) => {
  test('saves the lesson with no photo row and no file', async () => {
    silenceWarnings();
    const context = await createTestContext();
    const photos = [await createDraftPhoto(context)];
    fs.mkdirSync(context.device.files.resolveDocument('photos'));
    replaceCall(context.device.files, methodName, callNumber, replacement);

    await logLessons(context, [{ photos }]);

    expect(await context.services.entries.list({})).toMatchObject([{ photos: [] }]);
    expect(await listStoredFiles(context)).toEqual([]);
  });
});

describe.each(['INTO entries', 'INTO photos', 'COMMIT'])(
  'when the statement %s fails',
  (sqlFragment) => {
    test('saves no row and no file', async () => {
      const context = await createTestContext();
      const photos = [await createDraftPhoto(context)];
      failNextStatement(context, sqlFragment);

      await expect(logLessons(context, [{ photos }])).rejects.toThrow('disk is full');

      expect(await context.services.entries.list({})).toEqual([]);
      expect(await listStoredFiles(context)).toEqual([]);
    });
  },
);

test('a relaunch removes files that a failed deletion left behind', async () => {
  silenceWarnings();
  const context = await createSiblingLessons();
  const removeSpy = jest.spyOn(context.device.files, 'remove').mockImplementation(rejectWrite);
  await context.services.entries.delete(context.entryIds[0]);
  removeSpy.mockRestore();
  expect(await listStoredFiles(context)).toHaveLength(4);

  await launchApp(context.device);
  await new Promise((resolve) => setTimeout(resolve));

  expect(await listStoredFiles(context)).toEqual(await listRowPaths(context));
});
