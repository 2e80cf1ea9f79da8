/** Subdirectories of the documents directory. */
export const PHOTO_DIRECTORY = 'photos';
export const DRAFT_DIRECTORY = 'drafts';

/** Subdirectory of the cache for reports and backups, and their intermediate files. */
export const EXPORT_DIRECTORY = 'exports';

/** Cache subdirectories that are emptied at launch; Expo modules write all but the first. */
export const TEMPORARY_DIRECTORIES = [
  EXPORT_DIRECTORY,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Every key in AsyncStorage. "Delete all data" removes each of them. */
export const STORAGE_KEYS = {
  isOnboarded: 'isOnboarded',
  drafts: 'drafts',
  timer: 'timer',
  backupReminderDismissedAt: 'backupReminderDismissedAt',
};
