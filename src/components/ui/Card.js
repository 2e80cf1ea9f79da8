import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SHADOWS, SPACING, useTheme } from '../../theme';

/** A padded surface. With an accent it is a tile: tinted, with a colored top edge. */
export function Card({ accent, style, ...props }) {
  const styles = useStyles();
  const { accents } = useTheme();
  const tileStyle = accent && {
    backgroundColor: accents[accent].tint,
    borderTopColor: accents[accent].mark,
    borderTopWidth: 3,
  };
  return <View style={[styles.card, styles.padded, tileStyle, style]} {...props} />;
}

/** A surface of rows with a divider between each two. */
export function ListCard({ children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
