import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { CheckMark } from './CheckRow';
import { IconSquare } from './IconSquare';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A large radio option. detail is an element beside the titles, such as a price or a badge. */
export function ChoiceCard({ title, subtitle, icon, accent, detail, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...props}
    >
      {icon && <IconSquare name={icon} accent={accent} size={44} />}
      <Row wrap style={styles.body}>
        <Column gap="xs" style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {detail}
      </Row>
      <CheckMark role="radio" isChecked={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selected: {
    padding: 13,
    borderWidth: 2,
    borderColor: accents.blue.mark,
    backgroundColor: accents.blue.tint,
  },
  body: { flex: 1, justifyContent: 'space-between' },
  titles: { maxWidth: '100%' },
}));
