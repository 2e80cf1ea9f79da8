import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../../src/device/documentPicker';

jest.mock('expo-document-picker');

const ASSET = {
  uri: 'file:///cache/DocumentPicker/1f0c.csv',
  name: 'lessons.csv',
  mimeType: 'text/comma-separated-values',
  size: 120,
};

test('returns the URI and the original name of the picked file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await documentPicker.pickFile()).toEqual({ uri: ASSET.uri, name: 'lessons.csv' });
});

test('asks for a copy in the cache, of any type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  await documentPicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
});

test('returns null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});
