import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Flex';
import { Text } from './Text';

const TONES = {
  info: { accent: 'slate', icon: 'information-circle-outline' },
  brand: { accent: 'blue', icon: 'information-circle-outline' },
  success: { accent: 'green', icon: 'checkmark-circle' },
  warning: { accent: 'amber', icon: 'alert-circle-outline' },
  error: { accent: 'red', icon: 'alert-circle' },
};

/** A tinted message. tone is a key of TONES; children, such as plain buttons, go under the text. */
export function Notice({ title, message, tone = 'info', icon, children }) {
  const { accents } = useTheme();
  useAnnouncement(tone === 'error' ? message : null);
  const { accent, icon: toneIcon } = TONES[tone];
  const { tint, soft } = accents[accent];
  const colorStyle = { backgroundColor: tint, borderColor: tone === 'info' ? tint : soft };
  return (
    <View style={[styles.notice, colorStyle]}>
      <Icon name={icon ?? toneIcon} size={18} accent={accent} />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" accent={accent}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          color="textSecondary"
          accent={tone === 'info' ? undefined : accent}
        >
          {message}
        </Text>
        {children ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  body: { flex: 1, gap: 2 },
  actions: { marginLeft: -SPACING.sm, marginBottom: -SPACING.sm, rowGap: 0 },
});
