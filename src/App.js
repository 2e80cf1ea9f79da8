import { ExpoRoot } from 'expo-router';

import { DeviceContext } from './hooks/useDevice';

const routes = require.context('../app');

export function App({ device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
