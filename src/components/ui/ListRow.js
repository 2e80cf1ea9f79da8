import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard. It starts with an icon square or the leading element, and ends with the
 * trailing element or, when it has onPress, a chevron. A long value moves under the title.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  accent,
  leading,
  trailing,
  titleColor,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconSquare name={icon} accent={accent} size={32} /> : leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="bodyMedium" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="caption" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="decoration" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
}));
