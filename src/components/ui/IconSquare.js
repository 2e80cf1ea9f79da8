import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconSquare({ name, accent = 'blue', size = 36, style }) {
  const { accents } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.square, shape, { backgroundColor: accents[accent].solid }, style]}>
      <Icon name={name} size={Math.round(size * 0.55)} color="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
