import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useDevice } from '../../hooks/useDevice';

/** While mounted, closes what the system draws above the app, and makes Back leave the app. */
export function useInputBlocking() {
  const { datePicker } = useDevice();

  useEffect(() => {
    Keyboard.dismiss();
    datePicker.dismissDialog?.();
    const subscriptions = [
      // A field that mounts under the lock can take the focus.
      Keyboard.addListener('keyboardDidShow', Keyboard.dismiss),
      // useBackHandler passes on every press while locked, so later handlers do not precede this one.
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [datePicker]);
}
