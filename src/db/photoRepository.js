import { insertRows } from './statements';

const TABLE = {
  tableName: 'photos',
  columns: ['id', 'entryId', 'fileUri', 'thumbnailUri', 'width', 'height', 'takenAt', 'sortOrder'],
};

export function listPhotosOfEntries(connection, entryIds) {
  return connection.getAllAsync(
    `SELECT * FROM photos WHERE entryId IN (SELECT value FROM json_each(?))
     ORDER BY entryId, sortOrder`,
    [JSON.stringify(entryIds)],
  );
}

export function listPhotosOfStudent(connection, studentId) {
  return connection.getAllAsync(
    'SELECT photos.* FROM photos JOIN entries ON entries.id = entryId WHERE studentId = ?',
    [studentId],
  );
}

export function listPhotoFiles(connection) {
  return connection.getAllAsync('SELECT fileUri, thumbnailUri FROM photos');
}

export function insertPhotos(connection, photos) {
  return insertRows(connection, TABLE, photos);
}

export async function deletePhotosOfEntry(connection, entryId) {
  await connection.runAsync('DELETE FROM photos WHERE entryId = ?', [entryId]);
}
