import { DRAFT_DIRECTORY, STORAGE_KEYS } from '../config/storageLocations';
import { getLastHoursBySubject, listLastLessonStudentIds } from '../db/entryRepository';
import { listStudents } from '../db/studentRepository';
import { logError } from '../domain/errors';
import { excludeAbsentStudents } from './absenceService';
import { createPhoto, removePhotoFiles } from './photoFiles';

export function createDraftService({ database, device, photoMutex }) {
  const { files, storage } = device;
  return {
    /** Returns the saved state of the drafts and timer slices. */
    async load() {
      return {
        drafts: (await storage.getItem(STORAGE_KEYS.drafts)) ?? {},
        timer: await storage.getItem(STORAGE_KEYS.timer),
      };
    },

    saveDrafts: (drafts) =>
      Object.keys(drafts).length > 0
        ? storage.setItem(STORAGE_KEYS.drafts, drafts)
        : storage.removeItem(STORAGE_KEYS.drafts),

    saveTimer: (timer) =>
      timer ? storage.setItem(STORAGE_KEYS.timer, timer) : storage.removeItem(STORAGE_KEYS.timer),

    getPendingPhotos: () => device.imagePicker.getPendingPhotos(),

    /**
     * Returns the active students among studentIds, or else selectedId, or else those of the last
     * lesson who are not off on date.
     */
    listInitialStudentIds: ({ studentIds, selectedId, date }) =>
      database.read(async (connection) => {
        const students = await listStudents(connection);
        const activeStudents = students.filter(({ archived }) => !archived);
        const activeIds = activeStudents.map(({ id }) => id);
        if (studentIds) return activeIds.filter((id) => studentIds.includes(id));
        if (activeIds.length === 1) return activeIds;
        if (activeIds.includes(selectedId)) return [selectedId];
        const lastStudentIds = await listLastLessonStudentIds(connection);
        const presentStudents = await excludeAbsentStudents(connection, activeStudents, date);
        return presentStudents.map(({ id }) => id).filter((id) => lastStudentIds.includes(id));
      }),

    getLastHoursBySubject: () => database.read(getLastHoursBySubject),

    /** Turns a picked image into a draft photo and deletes the picker's copy. */
    async addPhoto(pickedUri) {
      try {
        return await photoMutex.runExclusive(() => createPhoto(device, pickedUri, DRAFT_DIRECTORY));
      } finally {
        await files
          .remove(pickedUri)
          .catch((error) => logError('Removing the picked image', error));
      }
    },

    /** Deletes the files of draft photos. Photos of a saved entry, which have an entryId, stay. */
    removePhotos: (photos) =>
      removePhotoFiles(
        files,
        photos.filter((photo) => !photo.entryId),
      ),
  };
}
