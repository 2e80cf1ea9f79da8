import { StyleSheet, View } from 'react-native';

import { getStudentAccentName, useTheme } from '../../theme';
import { Text } from './Text';

export function Avatar({ student, size = 32 }) {
  const { accents } = useTheme();
  const accent = getStudentAccentName(student);
  const [initial] = Array.from(student.name);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.circle, shape, { backgroundColor: accents[accent].soft }]}>
      <Text variant={size > 32 ? 'heading' : 'label'} accent={accent} maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
