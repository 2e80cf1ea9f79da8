import { registerRootComponent } from 'expo';

import { BackupExclusion } from './modules/backup-exclusion';
import { StoreBilling } from './modules/store-billing';
import { App } from './src/App';
import { expoDevice } from './src/device';
import { createStoreBilling } from './src/device/billing';

const device = {
  ...expoDevice,
  backupExclusion: BackupExclusion,
  billing: createStoreBilling(StoreBilling, expoDevice.clock),
};

function ReleaseApp() {
  return <App device={device} />;
}

registerRootComponent(ReleaseApp);
