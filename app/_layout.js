import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { AppProviders } from '../src/components/root/AppProviders';
import { NavigationTheme } from '../src/components/root/NavigationTheme';
import { STACK_OPTIONS } from '../src/components/root/stackOptions';
import { selectIsOnboarded } from '../src/store/sessionSlice';

export { ErrorScreen as ErrorBoundary } from '../src/components/root/ErrorScreen';

function RootStack() {
  const isOnboarded = useSelector(selectIsOnboarded);
  return (
    <Stack screenOptions={STACK_OPTIONS}>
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
      <NavigationTheme>
        <RootStack />
      </NavigationTheme>
    </AppProviders>
  );
}
