// jest-expo backs expo-file-system with the package's own in-memory native module.
import { File, Paths } from 'expo-file-system';

import { files } from '../../src/device/files';

const BYTES = new Uint8Array([1, 2, 3, 4, 5]);

const resolveTestUri = (relativePath) => files.resolveDocument(`test/${relativePath}`);

async function writeTestFile(relativePath, bytes = BYTES) {
  const uri = resolveTestUri(relativePath);
  await files.writeBytes(uri, bytes);
  return uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove(files.resolveDocument('test'));
});

test('resolves a path in the documents directory', () => {
  expect(files.resolveDocument('photos/a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test('escapes every character of a file name that java.net.URI rejects', () => {
  expect(files.resolveCache('Zoë [2] ^|{#?}%.pdf')).toBe(
    `${Paths.cache.uri}Zo%C3%AB%20%5B2%5D%20%5E%7C%7B%23%3F%7D%25.pdf`,
  );
});

test('lists names unescaped', async () => {
  await writeTestFile('Zoë [2].pdf');

  expect(await files.listNames(files.resolveDocument('test'))).toEqual(['Zoë [2].pdf']);
});

test('writes into a directory that does not exist yet', async () => {
  const uri = await writeTestFile('nested/a.bin');

  expect(await files.readBytes(uri)).toEqual(BYTES);
});

test('replaces a longer file completely', async () => {
  await writeTestFile('a.bin');

  const uri = await writeTestFile('a.bin', new Uint8Array([9]));

  expect(await files.readBytes(uri)).toEqual(new Uint8Array([9]));
});

test('reads a file as base64', async () => {
  expect(await files.readBase64(await writeTestFile('a.bin'))).toBe('AQIDBAU=');
});

test('appends each chunk of a writer', async () => {
  const writer = await files.openWriter(resolveTestUri('a.bin'));

  await writer.write(BYTES.subarray(0, 2));
  await writer.write(BYTES.subarray(2));
  await writer.close();

  expect(await files.readBytes(resolveTestUri('a.bin'))).toEqual(BYTES);
});

test('reads fewer bytes than requested at the end of a file', async () => {
  const reader = await files.openReader(await writeTestFile('a.bin'));

  expect(await reader.read(3, 100)).toEqual(new Uint8Array([4, 5]));
});

test('closes the handle when a write fails', async () => {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  handle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

  await expect(writeTestFile('a.bin')).rejects.toThrow('No space left on device');

  expect(handle.close).toHaveBeenCalledTimes(1);
});

describe.each([
  ['copy', true],
  ['move', false],
])('%s', (methodName, isSourceKept) => {
  test('creates the destination directory', async () => {
    await files[methodName](await writeTestFile('a.bin'), resolveTestUri('new/b.bin'));

    expect(await files.readBytes(resolveTestUri('new/b.bin'))).toEqual(BYTES);
  });

  test('replaces an existing destination', async () => {
    const destinationUri = await writeTestFile('b.bin', new Uint8Array([9]));

    await files[methodName](await writeTestFile('a.bin'), destinationUri);

    expect(await files.readBytes(destinationUri)).toEqual(BYTES);
  });

  test(`${isSourceKept ? 'keeps' : 'removes'} the source`, async () => {
    const sourceUri = await writeTestFile('a.bin');

    await files[methodName](sourceUri, resolveTestUri('b.bin'));

    expect(await files.exists(sourceUri)).toBe(isSourceKept);
  });

  test('rejects a missing source', async () => {
    const relocation = files[methodName](resolveTestUri('a.bin'), resolveTestUri('b.bin'));

    await expect(relocation).rejects.toThrow(/does not exist/);
  });
});

test('removes a directory with its contents', async () => {
  const uri = await writeTestFile('nested/a.bin');

  await files.remove(resolveTestUri('nested'));

  expect(await files.exists(uri)).toBe(false);
});

test.each([
  ['exists', false],
  ['getSize', 0],
  ['listNames', []],
  ['remove', undefined],
])('%s resolves to %p for a missing path', async (methodName, expected) => {
  await expect(files[methodName](resolveTestUri('missing'))).resolves.toEqual(expected);
});

test('rejects reading a missing file', async () => {
  await expect(files.readBytes(resolveTestUri('missing'))).rejects.toThrow(/does not exist/);
});

test('reports null when the system does not report the free space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(undefined);

  expect(await files.getAvailableBytes()).toBeNull();
});
