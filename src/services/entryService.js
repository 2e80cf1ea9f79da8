import { PHOTO_DIRECTORY } from '../config/storageLocations';
import { countEntries, findEntry, listEntries } from '../db/entryListQueries';
import { deleteEntry, updateEntry } from '../db/entryRepository';
import { deletePhotosOfEntry, insertPhotos, listPhotosOfEntries } from '../db/photoRepository';
import { toDate } from '../domain/dates';
import { getEntryErrors } from '../domain/entries';
import { assertValid, logError, requireRecord } from '../domain/errors';
import { parseEntryHours } from '../domain/hours';
import { copyPhoto, removePhotoFiles } from './photoFiles';
import { insertCountedEntries } from './planLimits';

const OPTIONAL_FIELDS = { notes: '', isAwayFromHome: false, photos: [] };

function toStoredFields({ subjectId, date, hours, notes, isAwayFromHome }) {
  return {
    subjectId,
    date,
    hours: parseEntryHours(hours).hours,
    notes: notes.trim(),
    isAwayFromHome,
  };
}

export function createEntryService({ database, device, photoMutex }) {
  /**
   * Gives each entry its own copy of every draft photo; a photo that already has an entryId is
   * kept as it is. A photo that cannot be written is left out, so the lesson still saves.
   */
  async function preparePhotos(entryIds, photos) {
    const rows = [];
    const copies = [];
    const failedPhotoIds = new Set();
    for (const entryId of entryIds) {
      for (const [sortOrder, photo] of photos.entries()) {
        try {
          const stored = photo.entryId ? photo : await copyPhoto(device, photo, PHOTO_DIRECTORY);
          if (stored !== photo) copies.push(stored);
          rows.push({ ...stored, entryId, sortOrder });
        } catch (error) {
          logError(`Copying photo ${photo.id}`, error);
          failedPhotoIds.add(photo.id);
        }
      }
    }
    return { rows, copies, failedPhotoCount: failedPhotoIds.size };
  }

  /** Writes the photo files, then commits writeEntries and the photo rows together. */
  function saveWithPhotos(entryIds, photos, writeEntries) {
    return photoMutex.runExclusive(async () => {
      const { rows, copies, failedPhotoCount } = await preparePhotos(entryIds, photos);
      try {
        await database.transact(async (connection) => {
          await writeEntries(connection);
          await insertPhotos(connection, rows);
        });
      } catch (error) {
        await removePhotoFiles(device.files, copies);
        throw error;
      }
      return { entryIds, failedPhotoCount };
    });
  }

  // A running backup holds the mutex and still reads these files.
  const removeDeletedPhotos = (photos) =>
    photoMutex.runExclusive(() => removePhotoFiles(device.files, photos));

  const getEntry = (id) => database.read((connection) => findEntry(connection, id));

  return {
    /** Returns the entry with its student, subject and photos, or null. */
    get: getEntry,

    list: (filter, options) =>
      database.read((connection) => listEntries(connection, filter, options)),

    count: (filter) => database.read((connection) => countEntries(connection, filter)),

    /** Creates one entry for each of studentIds, or none. Returns { entryIds, failedPhotoCount }. */
    async create(input) {
      const fields = { ...OPTIONAL_FIELDS, ...input };
      const now = device.clock.getNow();
      assertValid(getEntryErrors(fields, toDate(now)));
      const entries = fields.studentIds.map((studentId) => ({
        ...toStoredFields(fields),
        id: device.createId(),
        studentId,
        createdAt: now,
        updatedAt: now,
      }));
      return saveWithPhotos(
        entries.map((entry) => entry.id),
        fields.photos,
        (connection) => insertCountedEntries(connection, entries, now),
      );
    },

    /** Changes the given fields of an entry. `photos`, when given, replaces its photos. */
    async update({ id, ...changes }) {
      const entry = requireRecord(await getEntry(id), 'entries', id);
      const fields = { ...entry, ...changes };
      const now = device.clock.getNow();
      // After travel to an earlier time zone a saved date can be tomorrow; it stays editable.
      const latestDate = entry.date > toDate(now) ? entry.date : toDate(now);
      assertValid(
        getEntryErrors({ ...fields, studentIds: [fields.studentId].filter(Boolean) }, latestDate),
      );

      // A timed draft can outlive another edit, which may have deleted one of its photos.
      const storedIds = entry.photos.map((photo) => photo.id);
      const photos = fields.photos.filter(
        (photo) => !photo.entryId || storedIds.includes(photo.id),
      );
      const result = await saveWithPhotos([id], photos, async (connection) => {
        const { studentId } = fields;
        await updateEntry(connection, id, { ...toStoredFields(fields), studentId, updatedAt: now });
        await deletePhotosOfEntry(connection, id);
      });
      const keptIds = photos.map((photo) => photo.id);
      await removeDeletedPhotos(entry.photos.filter((photo) => !keptIds.includes(photo.id)));
      return result;
    },

    async delete(id) {
      const photos = await database.transact(async (connection) => {
        const entryPhotos = await listPhotosOfEntries(connection, [id]);
        await deleteEntry(connection, id);
        return entryPhotos;
      });
      await removeDeletedPhotos(photos);
    },
  };
}
