import { useSelector } from 'react-redux';

import { formatElapsedTime } from '../../domain/timer';
import { selectTimer } from '../../store/timerSlice';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openTimer } from './timerRoute';
import { useElapsedSeconds } from './useElapsedSeconds';

function ElapsedTime({ timer }) {
  const styles = useStyles();
  return (
    <Text variant="bodyStrong" color="onSolid" style={styles.digits}>
      {formatElapsedTime(useElapsedSeconds(timer))}
    </Text>
  );
}

export function TimerBanner() {
  const styles = useStyles();
  const timer = useSelector(selectTimer);
  if (!timer) return null;
  return (
    <Touchable onPress={() => openTimer(timer.draftId)} style={styles.banner}>
      <Icon name={timer.running ? 'stopwatch' : 'pause-circle'} color="onSolid" />
      <Text variant="bodyStrong" color="onSolid" style={styles.label}>
        {timer.running ? 'Timer running' : 'Timer paused'}
      </Text>
      <ElapsedTime timer={timer} />
      <Icon name="chevron-forward" size={18} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.banner,
  },
  label: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
}));
