import { openDatabaseAsync } from 'expo-sqlite';

// Android closes a native handle when its wrapper is collected, so each one is held for good.
const connections = new Map();

export async function openDatabase(fileName) {
  if (!connections.has(fileName)) {
    connections.set(fileName, await openDatabaseAsync(fileName, { useNewConnection: true }));
  }
  return connections.get(fileName);
}
