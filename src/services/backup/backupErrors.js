import { formatFileSize } from '../../domain/backups';
import { AppError } from '../../domain/errors';
import { formatNumber } from '../../domain/text';

const LIMIT_DESCRIPTIONS = {
  archiveBytes: (limit) => `${formatFileSize(limit)} in all`,
  fileBytes: (limit) => `${formatFileSize(limit)} for any one part of it`,
  recordCount: (limit) => `${formatNumber(limit)} records`,
  photoCount: (limit) => `${formatNumber(limit)} work samples`,
};

const USER_MESSAGES = {
  BACKUP_FOREIGN: () =>
    'This file isn’t a Hearthbook backup. Look for a zip file whose name starts with “Hearthbook backup”.',
  BACKUP_TRUNCATED: () =>
    'This file is incomplete. It may not have finished copying or downloading. Copy it to this phone again.',
  BACKUP_DAMAGED: () =>
    'Part of this backup is damaged. Copy it to this phone again, or choose another backup.',
  BACKUP_TOO_NEW: () =>
    'This backup was made by a newer version of Hearthbook. Update the app, then try again.',
  BACKUP_INCONSISTENT: () =>
    'The records in this backup don’t fit together, so it may have been edited. Choose the original file or another backup.',
  BACKUP_UNEXPECTED_PATH: () =>
    'This backup holds a file outside its own records and photos, so it isn’t safe to restore. Choose the original file or another backup.',
  BACKUP_TOO_LARGE: ({ limitName, limit }) =>
    `This backup is too large. The limit is ${LIMIT_DESCRIPTIONS[limitName](limit)}.`,
};

/** code is a key of USER_MESSAGES. */
export function createBackupError(code, message, details) {
  return new AppError(code, message, { userMessage: USER_MESSAGES[code](details), details });
}
