import { updateRow } from './statements';

const SETTINGS_ID = 1;

export async function getSettings(connection) {
  const { id, ...row } = await connection.getFirstAsync('SELECT * FROM settings');
  return { ...row, lockEnabled: Boolean(row.lockEnabled) };
}

export function updateSettings(connection, changes) {
  return updateRow(connection, 'settings', SETTINGS_ID, changes);
}
