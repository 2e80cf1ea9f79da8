import { ActivityIndicator } from 'react-native';

import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  secondary: 'text',
  danger: 'onSolid',
  plain: 'link',
  plainDanger: 'danger',
};

/** variant is a key of LABEL_COLORS. A loading button shows a spinner and takes no press. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      pressedStyle={styles[`${variant}Pressed`]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  secondaryPressed: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.dangerSolid },
  dangerPressed: { backgroundColor: colors.dangerPressed },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.sm },
  plainDanger: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.sm },
}));
