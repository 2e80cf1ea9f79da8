import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A pill. With role "radio" or "checkbox" it reports isSelected. A selected chip is filled with its
 * accent, or outlined in blue when it has none. leading is an element shown in place of icon.
 */
export function Chip({
  label,
  icon,
  leading,
  trailingIcon,
  accent,
  role = 'button',
  isSelected = false,
  isDashed = false,
  isCompact = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { accents } = useTheme();
  const isFilled = isSelected && Boolean(accent);
  const isOutlined = isSelected && !accent;
  const fill = isFilled && {
    backgroundColor: accents[accent].solid,
    borderColor: accents[accent].solid,
  };
  const color = isFilled ? 'onSolid' : 'text';
  const outlineAccent = isOutlined ? 'blue' : undefined;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        leading && styles.withLeading,
        isDashed && styles.dashed,
        isOutlined && styles.outlined,
        fill,
        style,
      ]}
      {...props}
    >
      {leading}
      {icon && (
        <Icon
          name={icon}
          size={16}
          color={color}
          accent={isFilled ? undefined : (accent ?? outlineAccent)}
        />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyMedium'}
        color={color}
        accent={outlineAccent}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} accent={outlineAccent} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET + SPACING.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withLeading: { paddingLeft: 5, gap: SPACING.sm },
  dashed: { borderStyle: 'dashed', borderColor: colors.decoration },
  outlined: { borderColor: accents.blue.mark, backgroundColor: accents.blue.tint },
  label: { flexShrink: 1 },
}));
