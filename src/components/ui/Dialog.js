import { ScrollView, View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { Backdrop, Overlay } from './Overlay';
import { Column } from './Flex';
import { Text } from './Text';

/** A centered dialog, shown while mounted; children are its actions. Back calls onClose. */
export function Dialog({ title, message, onClose, onBackdropPress = onClose, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.center}>
        <Backdrop color={colors.backdrop} onPress={onBackdropPress} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: 20 },
}));
