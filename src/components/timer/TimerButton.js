import { useSelector } from 'react-redux';

import { formatElapsedTime } from '../../domain/timer';
import { selectTimer } from '../../store/timerSlice';
import { Button } from '../ui/Button';
import { openTimer } from './timerRoute';
import { useElapsedSeconds } from './useElapsedSeconds';

/** Opens the Timer for a draft. There is one timer, so it is disabled while another draft has it. */
export function TimerButton({ draftId }) {
  const timer = useSelector(selectTimer);
  const ownTimer = timer?.draftId === draftId ? timer : null;
  const elapsedTime = formatElapsedTime(useElapsedSeconds(ownTimer));
  const isInUse = timer !== null && ownTimer === null;
  const idleLabel = isInUse ? 'Timer in use' : 'Timer';
  return (
    <Button
      label={ownTimer ? elapsedTime : idleLabel}
      aria-label={ownTimer ? `Timer, ${elapsedTime}` : idleLabel}
      icon="stopwatch-outline"
      variant={ownTimer ? 'primary' : 'secondary'}
      disabled={isInUse}
      onPress={() => openTimer(draftId)}
    />
  );
}
