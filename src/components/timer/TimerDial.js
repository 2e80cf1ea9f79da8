import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MAX_ENTRY_HOURS } from '../../domain/hours';
import { convertToLessonHours, formatElapsedTime, SECONDS_PER_HOUR } from '../../domain/timer';
import { SPACING, useTheme } from '../../theme';
import { Text } from '../ui/Text';
import { useElapsedSeconds } from './useElapsedSeconds';

const SIZE = 272;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

function describeElapsedTime(timer, elapsedSeconds) {
  if (!timer) return 'Ready when you are';
  const { hours } = convertToLessonHours(elapsedSeconds);
  const result = hours === null ? `Over ${MAX_ENTRY_HOURS} hours` : `Counts as ${hours} h`;
  return timer.running ? result : `Paused · ${result}`;
}

/** The elapsed time inside a ring that fills once an hour. */
export function TimerDial({ timer }) {
  const { colors, accents } = useTheme();
  const elapsedSeconds = useElapsedSeconds(timer);
  const arcLength = (CIRCUMFERENCE * (elapsedSeconds % SECONDS_PER_HOUR)) / SECONDS_PER_HOUR;
  return (
    <View accessible role="timer" style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} fill={colors.surface} stroke={accents.blue.soft} />
          {timer && (
            <Circle
              {...RING}
              fill="none"
              stroke={timer.running ? accents.blue.mark : colors.decoration}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display">{formatElapsedTime(elapsedSeconds)}</Text>
      <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.5} style={styles.caption}>
        {describeElapsedTime(timer, elapsedSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { paddingHorizontal: SPACING.xxl },
});
