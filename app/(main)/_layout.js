import { Stack } from 'expo-router';

import { useDraftRestoration } from '../../src/components/entryForm/useDraftRestoration';
import { useStackOptions } from '../../src/components/root/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  useDraftRestoration();
  return <Stack screenOptions={useStackOptions()} />;
}
