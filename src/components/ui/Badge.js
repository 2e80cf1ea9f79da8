import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Flex';
import { Text } from './Text';

export function Badge({ label, icon, accent = 'slate' }) {
  const { tint, soft } = useTheme().accents[accent];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint, borderColor: soft }]}>
      {icon && <Icon name={icon} size={12} accent={accent} />}
      <Text variant="small" accent={accent} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
