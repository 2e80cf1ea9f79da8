import { Mutex } from 'async-mutex';

import { migrate } from './migrate';
import { runTransaction } from './transaction';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
`;

/**
 * Configures and migrates an expo-sqlite connection, and returns the only way to use it. Tasks run
 * one at a time, so a task must not call read or transact itself.
 */
export async function createDatabase(connection) {
  await connection.execAsync(CONNECTION_PRAGMAS);
  await migrate(connection);
  // journal_mode is stored in the file, so it is set only after migrate accepts the version.
  await connection.execAsync('PRAGMA journal_mode = WAL');

  const mutex = new Mutex();
  return {
    /** Runs task(connection) outside a transaction. */
    read: (task) => mutex.runExclusive(() => task(connection)),
    /** Runs task(connection) in a transaction, which rolls back when task throws. */
    transact: (task) => mutex.runExclusive(() => runTransaction(connection, task)),
    /** Rewrites the file and empties the write-ahead log, so that no deleted row stays on disk. */
    compact: () =>
      mutex.runExclusive(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
  };
}
