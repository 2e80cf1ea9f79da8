import { openDatabaseAsync } from 'expo-sqlite';

// Android closes a native handle when its wrapper is collected, so each one is held for good.
const connectionPromises = new Map();

/** Every call for fileName shares one connection. After a failure, the next call opens it anew. */
export function openDatabase(fileName) {
  if (!connectionPromises.has(fileName)) {
    const promise = openDatabaseAsync(fileName, { useNewConnection: true }).catch((error) => {
      connectionPromises.delete(fileName);
      throw error;
    });
    connectionPromises.set(fileName, promise);
  }
  return connectionPromises.get(fileName);
}
