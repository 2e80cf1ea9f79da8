import { Stack } from 'expo-router';

import { useDraftRestoration } from '../../src/components/entryForm/useDraftRestoration';
import { STACK_OPTIONS } from '../../src/components/root/stackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  useDraftRestoration();
  return <Stack screenOptions={STACK_OPTIONS} />;
}
