import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../src/device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => AsyncStorage.clear());

test.each([[{ startedAt: 1800000000000, draftId: 'a' }], [false], ['text']])(
  'reads back %j',
  async (value) => {
    await storage.setItem('key', value);

    expect(await storage.getItem('key')).toEqual(value);
  },
);

test('stores a string, the only type that AsyncStorage takes', async () => {
  await storage.setItem('key', { running: true });

  expect(await AsyncStorage.getItem('key')).toBe('{"running":true}');
});

test('reads a missing key as null', async () => {
  expect(await storage.getItem('key')).toBeNull();
});

test('removes a key', async () => {
  await storage.setItem('key', true);

  await storage.removeItem('key');

  expect(await storage.getItem('key')).toBeNull();
});
