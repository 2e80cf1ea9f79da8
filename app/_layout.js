import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { AppProviders } from '../src/components/root/AppProviders';
import { useStackOptions } from '../src/components/root/useStackOptions';
import { selectIsOnboarded } from '../src/store/sessionSlice';

export { ErrorScreen as ErrorBoundary } from '../src/components/root/ErrorScreen';

function RootStack() {
  const isOnboarded = useSelector(selectIsOnboarded);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
