import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { IconSquare } from './IconSquare';
import { Column } from './Flex';
import { Text } from './Text';

/** illustration is an element shown in place of the icon square; children are the actions. */
export function EmptyState({ icon, accent, illustration, title, hint, children }) {
  return (
    <Column gap="lg" style={styles.container}>
      <Column style={styles.message}>
        {illustration ?? <IconSquare name={icon} accent={accent} size={56} />}
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
  message: { alignItems: 'center' },
});
