import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme';

/** ratio is from 0 to 1. Without a label the bar is decorative, for rows that state the numbers. */
export function ProgressBar({ ratio, label, accent = 'blue', height = 10 }) {
  const { mark, soft } = useTheme().accents[accent];
  const isMotionReduced = useReducedMotion();
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(ratio * 100),
      }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps}>
      <Bar
        progress={ratio}
        animated={!isMotionReduced}
        useNativeDriver
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={mark}
        unfilledColor={soft}
      />
    </View>
  );
}
