import { EXPORT_DIRECTORY, STORAGE_KEYS } from '../config/storageLocations';
import {
  countEntriesCreatedAfter,
  countRecords,
  findFirstCreationAfter,
} from '../db/backupQueries';
import { getSettings, updateSettings } from '../db/settingsRepository';
import { isBackupReminderDue } from '../domain/backups';
import { toDate } from '../domain/dates';
import { logError } from '../domain/errors';

const BACKUP_DIRECTORY = `${EXPORT_DIRECTORY}/backup`;

export function createBackupService(context) {
  const { database, device, photoMutex } = context;
  const { clock, files, storage } = device;

  const removeBackupFile = () => files.remove(files.resolveCache(BACKUP_DIRECTORY));

  return {
    /** newEntryCount counts the entries created since the last backup. */
    getStatus: () =>
      database.read(async (connection) => {
        const { lastBackupAt } = await getSettings(connection);
        return {
          lastBackupAt,
          newEntryCount: await countEntriesCreatedAfter(connection, lastBackupAt ?? 0),
          recordCounts: await countRecords(connection),
        };
      }),

    /** Returns { lastBackupAt } when Home should remind the parent on the date today, or null. */
    async getReminder(today) {
      const dismissedAt = await storage.getItem(STORAGE_KEYS.backupReminderDismissedAt);
      return database.read(async (connection) => {
        const { lastBackupAt } = await getSettings(connection);
        const unprotectedSince = await findFirstCreationAfter(connection, lastBackupAt ?? 0);
        const isDue = isBackupReminderDue({ unprotectedSince, dismissedAt }, today);
        return isDue ? { lastBackupAt } : null;
      });
    },

    dismissReminder: () => storage.setItem(STORAGE_KEYS.backupReminderDismissedAt, clock.getNow()),

    /**
     * Writes a backup to the cache, in place of the previous one, and returns
     * { uri, createdAt, byteCount, missingPhotoCount }. taskOptions is { signal, onProgress }.
     */
    async create(taskOptions) {
      const { writeBackup } = await import('./backup/writeBackup');
      const fileName = `Hearthbook backup ${toDate(clock.getNow())}.zip`;
      const uri = files.resolveCache(`${BACKUP_DIRECTORY}/${fileName}`);
      return photoMutex.runExclusive(async () => {
        try {
          await removeBackupFile();
          return { uri, ...(await writeBackup(context, uri, taskOptions)) };
        } catch (error) {
          await removeBackupFile().catch((cause) => logError('Removing a partial backup', cause));
          throw error;
        }
      });
    },

    share: ({ uri }) => device.sharing.shareFile(uri, 'application/zip'),

    /** The share sheet does not report cancellation, so only the parent's word counts a backup. */
    confirmSaved: ({ createdAt }) =>
      database.transact((connection) => updateSettings(connection, { lastBackupAt: createdAt })),
  };
}
