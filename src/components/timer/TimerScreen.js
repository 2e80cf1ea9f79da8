import { Redirect, router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '../../hooks/useDevice';
import { useDraft } from '../../hooks/useDraft';
import { getEntryFormHref } from '../../hooks/useEntryForm';
import { selectTimer, timerCleared, timerPaused, timerStarted } from '../../store/timerSlice';
import { SPACING } from '../../theme';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmProvider';
import { Row } from '../ui/Flex';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TimedLessonLabel } from './TimedLessonLabel';
import { TimerDial } from './TimerDial';
import { useStopTimer } from './useStopTimer';

export function TimerScreen({ draftId }) {
  const dispatch = useDispatch();
  const { clock } = useDevice();
  const stopTimer = useStopTimer();
  const confirm = useConfirm();
  const draft = useDraft(draftId);
  const timer = useSelector(selectTimer);
  if (!draft) return <Redirect href="/" />;

  const start = () => dispatch(timerStarted({ draftId, now: clock.getNow() }));
  const pause = () => dispatch(timerPaused({ now: clock.getNow() }));
  // From Home's banner the form is not in the stack, and dismissTo replaces this screen with it.
  const returnToForm = () => router.dismissTo(getEntryFormHref(draftId));

  function stop() {
    stopTimer();
    returnToForm();
  }

  async function discard() {
    const isConfirmed = await confirm({
      title: 'Discard this time?',
      message: 'The rest of the lesson stays as you entered it.',
      confirmLabel: 'Discard time',
      cancelLabel: 'Keep timing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(timerCleared());
    returnToForm();
  }

  const toggleButton = timer?.running
    ? { label: 'Pause', icon: 'pause', onPress: pause }
    : { label: 'Resume', icon: 'play', onPress: start };
  const controls = timer ? (
    <Row wrap>
      <Button {...toggleButton} variant="secondary" style={styles.control} />
      <Button label="Stop" icon="stop" onPress={stop} style={styles.control} />
    </Row>
  ) : (
    <Button label="Start" icon="play" onPress={start} />
  );

  return (
    <Screen
      title="Timer"
      actions={timer && <Button label="Discard" variant="plainDanger" onPress={discard} />}
      contentStyle={styles.content}
      footer={controls}
    >
      <TimedLessonLabel values={draft.values} />
      <TimerDial timer={timer} />
      <Text variant="caption" color="textSecondary" align="center">
        It keeps counting when you leave the app.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  control: { flexGrow: 1, minWidth: '45%' },
});
