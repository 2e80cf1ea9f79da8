import { randomUUID } from 'node:crypto';

import { createAuthenticationFake } from '../authenticationFake';
import { createBillingFake } from '../billingFake';
import { openNodeConnection } from './connection';
import { createNodeFiles } from './files';
import { createNodeImages } from './images';

/** A clock that moves only through setNow and advance. */
function createClock(startTime) {
  let now = new Date(startTime).getTime();
  return {
    getNow: () => now,
    setNow(time) {
      now = new Date(time).getTime();
    },
    advance(milliseconds) {
      now += milliseconds;
    },
  };
}

function createAppState() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (state) => listeners.forEach((listener) => listener(state)),
  };
}

function createStorage() {
  const values = new Map();
  return {
    getItem: async (key) => JSON.parse(values.get(key) ?? null),
    setItem: async (key, value) => void values.set(key, JSON.stringify(value)),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A device for tests and benchmarks, with real SQLite and real files. Every picker is cancelled. */
export function createNodeDevice({ rootDirectory, now, databasePath }) {
  const connection = openNodeConnection(databasePath);
  const files = createNodeFiles(rootDirectory);
  const clock = createClock(now);
  const openDatabase = async () => connection;
  return {
    appState: createAppState(),
    appVersion: '1.0.0',
    authentication: createAuthenticationFake({}),
    backupExclusion: { excludeDirectories: async () => {} },
    billing: createBillingFake({ clock, openDatabase }),
    clock,
    createId: randomUUID,
    documentPicker: { pickFile: async () => null },
    files,
    haptics: { notifySuccess() {} },
    imagePicker: {
      requestCameraPermission: async () => true,
      takePhoto: async () => [],
      pickPhotos: async () => [],
      getPendingPhotos: async () => [],
    },
    images: createNodeImages(files),
    links: { openSettings: async () => {}, openUrl: async () => {} },
    openDatabase,
    screenPrivacy: { enable: async () => {}, disable: async () => {} },
    sharing: { shareFile: async () => {} },
    storage: createStorage(),
  };
}
