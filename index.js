import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { expoDevice } from './src/device';

const device = { ...expoDevice };

function ReleaseApp() {
  return <App device={device} />;
}

registerRootComponent(ReleaseApp);
