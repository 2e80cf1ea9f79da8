import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createDevDevice } from './createDevDevice';
import { previewOptions } from './previewOptions';

const device = createDevDevice(previewOptions);

function DevApp() {
  return <App device={device} />;
}

registerRootComponent(DevApp);
