import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { useSubmit } from '../../hooks/useSubmit';
import { lockDisabled, unlocked } from '../../store/lockSlice';
import { requestUnlock } from '../../store/lockThunks';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useInputBlocking } from './useInputBlocking';

const UNLOCK_PROMPT = 'Unlock Hearthbook';
// Neither system can open passcode entry directly; its prompt offers that beside the scan.
const PASSCODE_PROMPT = 'Unlock Hearthbook with your phone’s passcode';

const MESSAGES = {
  prompting: 'Use your face, fingerprint or passcode to open your records.',
  failed: 'That scan didn’t work. Try again, or use your phone’s passcode.',
  passcodeRemoved:
    'This phone no longer has a passcode. Set one, then turn app lock back on in Settings.',
  planEnded: 'Your plan has ended, and app lock with it. All your records are still here.',
};

export function LockScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const { clock } = useDevice();
  const [status, setStatus] = useState('prompting');
  useInputBlocking();
  useAnnouncement(status === 'prompting' ? null : MESSAGES[status]);

  const [unlock] = useSubmit(async (promptMessage) => {
    const { data: result = 'failed' } = await dispatch(requestUnlock(promptMessage));
    if (result === 'unlocked') dispatch(unlocked(clock.getNow()));
    else setStatus(result);
  });
  const showFirstPrompt = useEffectEvent(() => unlock(UNLOCK_PROMPT));
  useEffect(() => {
    showFirstPrompt();
  }, []);

  const isDisabled = status === 'passcodeRemoved' || status === 'planEnded';
  const title = isDisabled ? 'App lock is off' : 'Hearthbook is locked';
  const padding = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: Math.max(insets.bottom, SPACING.md) + SPACING.xs,
  };
  return (
    <ScrollView
      role="dialog"
      aria-modal
      aria-label={title}
      contentContainerStyle={[styles.page, padding]}
    >
      <StatusBar style="light" />
      <Column style={styles.message}>
        <View style={styles.iconSquare}>
          <Icon name={isDisabled ? 'lock-open' : 'lock-closed'} size={40} color="onSolid" />
        </View>
        <Text role="heading" variant="title" color="onSolid" align="center">
          {title}
        </Text>
        <Text color="onSolid" align="center">
          {MESSAGES[status]}
        </Text>
      </Column>
      {isDisabled ? (
        <Button variant="secondary" label="Continue" onPress={() => dispatch(lockDisabled())} />
      ) : (
        <Column gap="sm">
          <Button
            variant="secondary"
            icon="finger-print"
            label={status === 'failed' ? 'Try again' : 'Unlock'}
            onPress={() => unlock(UNLOCK_PROMPT)}
          />
          {status === 'failed' && (
            <Button
              label="Use passcode"
              style={styles.outlinedButton}
              onPress={() => unlock(PASSCODE_PROMPT)}
            />
          )}
        </Column>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  outlinedButton: {
    backgroundColor: colors.transparent,
    borderWidth: 1,
    borderColor: colors.onSolid,
  },
  iconSquare: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.onSolidOverlay,
  },
}));
