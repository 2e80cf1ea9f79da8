import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A button on the lock's blue page: white when isPrimary, and otherwise outlined. */
export function LockButton({ label, icon, isPrimary = false, ...props }) {
  const styles = useStyles();
  const color = isPrimary ? 'banner' : 'onSolid';
  return (
    <Touchable aria-label={label} style={[styles.button, isPrimary && styles.primary]} {...props}>
      {icon && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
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
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.onSolid,
  },
  primary: { backgroundColor: colors.onSolid },
  label: { flexShrink: 1 },
}));
