import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from './Icon';
import { SectionHeader } from './Section';
import { Column, Row } from './Flex';
import { Text } from './Text';

/** A labelled form control, followed by its error or else its hint. */
export function Field({ label, detail, hint, error, style, children, ...props }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <Column gap="sm" style={style} {...props}>
      {label ? <SectionHeader title={label} detail={detail} /> : null}
      {children}
      {error ? (
        <Row gap="xs" style={styles.errorRow}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text role="alert" variant="caption" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** box, focused and invalid give every input the same outline. */
export const useFieldStyles = createThemedStyles(({ colors, accents }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: accents.blue.mark },
  invalid: { borderColor: colors.danger },
  errorRow: { alignItems: 'flex-start' },
  errorText: { flex: 1 },
}));
