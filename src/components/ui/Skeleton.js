import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '../../theme';
import { Column } from './Flex';

/** Placeholder cards of the given heights, shown while a screen loads. */
export function Skeleton({ heights = [108, 108, 220] }) {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.border, opacity: 0.6 },
}));
