import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../src/device/database';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async (databaseName) => ({ databaseName })),
}));

test('opens a connection that shares no native handle', async () => {
  await openDatabase('own.db');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('own.db', { useNewConnection: true });
});

test('gives concurrent callers the same connection', async () => {
  const [first, second] = await Promise.all([openDatabase('same.db'), openDatabase('same.db')]);

  expect(second).toBe(first);
});

test('keeps one connection for each file', async () => {
  await openDatabase('first.db');

  expect(await openDatabase('second.db')).toEqual({ databaseName: 'second.db' });
});

test('opens the file again after a failure', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(openDatabase('retry.db')).rejects.toThrow('unable to open database file');

  expect(await openDatabase('retry.db')).toEqual({ databaseName: 'retry.db' });
});
