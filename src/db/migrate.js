import { AppError } from '../domain/errors';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { runTransaction } from './transaction';

/** The migration at index N produces user_version N + 1. Released migrations never change. */
const MIGRATIONS = [INITIAL_SCHEMA];

const DATABASE_VERSION = MIGRATIONS.length;

export async function getDatabaseVersion(connection) {
  const row = await connection.getFirstAsync('PRAGMA user_version');
  return row.user_version;
}

export async function migrate(connection) {
  const databaseVersion = await getDatabaseVersion(connection);
  if (databaseVersion > DATABASE_VERSION) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `databaseVersion ${databaseVersion} exceeds maximum ${DATABASE_VERSION}`,
      {
        userMessage:
          'Your records were saved by a newer version of Hearthbook. Update the app to open them.',
      },
    );
  }
  for (let index = databaseVersion; index < DATABASE_VERSION; index += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
