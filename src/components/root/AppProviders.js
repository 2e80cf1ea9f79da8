import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { logError } from '../../domain/errors';
import { useDevice } from '../../hooks/useDevice';
import { launchApp } from '../../launch';
import { FONT_ASSETS } from '../../theme/typography';
import { LockGate } from '../lock/LockGate';
import { PlanUpdater } from '../plan/PlanUpdater';
import { ConfirmProvider } from '../ui/ConfirmProvider';
import { ICON_FONT_ASSETS } from '../ui/Icon';
import { OverlayProvider } from '../ui/Overlay';
import { ToastProvider } from '../ui/ToastProvider';
import { ErrorScreen } from './ErrorScreen';
import { LaunchScreen } from './LaunchScreen';
import { TodayUpdater } from './TodayUpdater';

SplashScreen.preventAutoHideAsync();

function useLaunch() {
  const device = useDevice();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    launchApp(device).then(
      (store) => setResult({ store }),
      (error) => {
        logError(`Launch attempt ${attemptCount + 1}`, error);
        setResult({ error });
      },
    );
  }, [device, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }
  return { ...result, retry };
}

/** Opens the records, then renders children with the store and the app-wide overlays. */
export function AppProviders({ children }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const { store, error, retry } = useLaunch();
  const canRenderText = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (canRenderText) SplashScreen.hide();
  }, [canRenderText]);

  if (!canRenderText) return null;
  if (error) return <ErrorScreen error={error} retry={retry} />;
  if (!store) return <LaunchScreen />;
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <StatusBar style="auto" />
        <TodayUpdater />
        <PlanUpdater />
        <LockGate>
          <ToastProvider>
            <OverlayProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </OverlayProvider>
          </ToastProvider>
        </LockGate>
      </GestureHandlerRootView>
    </Provider>
  );
}
