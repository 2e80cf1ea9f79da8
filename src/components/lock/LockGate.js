import { useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { logError } from '../../domain/errors';
import { useDevice } from '../../hooks/useDevice';
import {
  appBackgrounded,
  appResumed,
  selectIsCovered,
  selectIsLocked,
  selectIsLockEnabled,
} from '../../store/lockSlice';
import { createThemedStyles } from '../../theme';
import { LockScreen } from './LockScreen';

function useLockTimeout() {
  const { appState, clock } = useDevice();
  const dispatch = useDispatch();
  // 'inactive' is not timed: iOS reports it for its own prompts, including Face ID.
  useEffect(
    () =>
      appState.subscribe((state) => {
        if (state === 'background') dispatch(appBackgrounded(clock.getNow()));
        if (state === 'active') dispatch(appResumed(clock.getNow()));
      }),
    [appState, clock, dispatch],
  );
}

function useScreenPrivacy() {
  const { screenPrivacy } = useDevice();
  const isEnabled = useSelector(selectIsLockEnabled);
  useEffect(() => {
    if (!isEnabled) return undefined;
    screenPrivacy.enable().catch((error) => logError('Enabling screenPrivacy', error));
    return () => {
      screenPrivacy.disable().catch((error) => logError('Disabling screenPrivacy', error));
    };
  }, [isEnabled, screenPrivacy]);
}

/** Covers children with the lock. They stay mounted, so that forms and sheets keep their state. */
export function LockGate({ children }) {
  const styles = useStyles();
  const isCovered = useSelector(selectIsCovered);
  const isLocked = useSelector(selectIsLocked);
  useLockTimeout();
  useScreenPrivacy();

  return (
    <>
      <View
        aria-hidden={isCovered}
        inert={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.hiddenContent]}
      >
        {children}
      </View>
      {isCovered && <View style={styles.cover}>{isLocked && <LockScreen />}</View>}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
  cover: {
    position: 'absolute',
    inset: 0,
    backgroundColor: isDark ? colors.banner : colors.primary,
  },
}));
