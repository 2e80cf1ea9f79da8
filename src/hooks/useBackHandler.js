import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'react-redux';

import { selectIsLocked } from '../store/lockSlice';

/** Consumes Android's Back button while mounted and unlocked. The latest handler takes precedence. */
export function useBackHandler(onBack) {
  const store = useStore();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (selectIsLocked(store.getState())) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [store]);
}
