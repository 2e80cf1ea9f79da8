import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET, useTheme } from '../../theme';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TextLink({ label, color = 'textSecondary', isLoading = false, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={isLoading} style={styles.link} {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PaywallLinks({ checkout }) {
  const disabled = checkout.isBusy;
  return (
    <Row wrap style={styles.links}>
      <TextLink
        label="Restore purchase"
        color="link"
        isLoading={checkout.status === 'restoring'}
        disabled={disabled}
        onPress={checkout.restore}
      />
      <TextLink
        role="link"
        label="Terms"
        disabled={disabled}
        onPress={() => router.navigate('/terms')}
      />
      <TextLink
        role="link"
        label="Privacy"
        disabled={disabled}
        onPress={() => router.navigate('/privacy')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0, marginVertical: -SPACING.xs },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
