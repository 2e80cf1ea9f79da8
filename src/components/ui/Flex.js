import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';

/** Lays children out top to bottom; gap names a SPACING token. */
export function Column({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

/** Lays children out left to right, vertically centered; gap names a SPACING token. */
export function Row({ gap = 'sm', wrap = false, style, ...props }) {
  return (
    <View style={[styles.row, wrap && styles.wrap, { gap: SPACING[gap] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
