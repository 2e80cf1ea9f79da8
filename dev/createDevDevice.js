import { Platform } from 'react-native';

import { expoDevice } from '../src/device';
import { createBillingFake } from './billingFake';
import { createBrowserStandIns } from './browser';
import { withDataset } from './sampleData/withDataset';

function createOffsetClock(startTime) {
  const offset = new Date(startTime).getTime() - Date.now();
  return { getNow: () => Date.now() + offset };
}

export function createDevDevice(options) {
  const device = {
    ...expoDevice,
    // Expo Go and the browser load no local native module.
    backupExclusion: { excludeDirectories: async () => {} },
    ...(Platform.OS === 'web' && createBrowserStandIns(options)),
    ...(options.now && { clock: createOffsetClock(options.now) }),
  };
  const datasetDevice = options.dataset === 'empty' ? device : withDataset(device, options);
  datasetDevice.billing = createBillingFake(datasetDevice, options.billingMode);
  // Browser tests replace members of the device to bring about failures.
  globalThis.configureDevice?.(datasetDevice);
  return datasetDevice;
}
