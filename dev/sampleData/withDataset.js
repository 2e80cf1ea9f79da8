import { Asset } from 'expo-asset';

import { createDatabase } from '../../src/db/database';
import { getDatabaseVersion } from '../../src/db/migrate';
import { openDatabase } from '../../src/device/database';
import { DATASETS } from './datasets';
import { seedDataset } from './seedDataset';

const WORK_SAMPLE_ASSETS = {
  Math: require('./workSamples/math.jpg'),
  Science: require('./workSamples/science.jpg'),
  Art: require('./workSamples/art.jpg'),
};

async function loadWorkSamples() {
  const assets = await Asset.loadAsync(Object.values(WORK_SAMPLE_ASSETS));
  return Object.fromEntries(
    Object.keys(WORK_SAMPLE_ASSETS).map((name, index) => [name, assets[index].localUri]),
  );
}

/** Returns device with its own database, documents and storage keys, seeded on the first launch. */
export function withDataset(device, { dataset: name, datasetOverrides }) {
  const { files, storage } = device;
  const datasetDevice = {
    ...device,
    files: { ...files, resolveDocument: (path) => files.resolveDocument(`${name}/${path}`) },
    storage: {
      getItem: (key) => storage.getItem(`${name}/${key}`),
      setItem: (key, value) => storage.setItem(`${name}/${key}`, value),
      removeItem: (key) => storage.removeItem(`${name}/${key}`),
    },
    async openDatabase() {
      const connection = await openDatabase(`${name}.db`);
      if ((await getDatabaseVersion(connection)) === 0) {
        const context = { database: await createDatabase(connection), device: datasetDevice };
        await seedDataset(
          context,
          { ...DATASETS[name], ...datasetOverrides },
          await loadWorkSamples(),
        );
      }
      return connection;
    },
  };
  return datasetDevice;
}
