import { createThemedStyles, SHADOWS, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * SPACING.lg;

export function FloatingButton({ label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon name="add" size={30} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  pressed: { backgroundColor: colors.primaryPressed },
}));
