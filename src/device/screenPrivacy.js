import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android that also blocks screenshots. */
export const screenPrivacy =
  Platform.OS === 'android'
    ? { enable: () => preventScreenCaptureAsync(), disable: () => allowScreenCaptureAsync() }
    : {
        enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disable: () => disableAppSwitcherProtectionAsync(),
      };
