import { StyleSheet } from 'react-native';

import { usePlan } from '../../hooks/usePlan';
import { RADIUS, SPACING, TOUCH_TARGET, useTheme } from '../../theme';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { openPaywall } from '../ui/navigation';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeFreeLessons } from './planText';

const LOW_REMAINING_COUNT = 3;

/** Says how many free lessons remain and leads to the Paywall. A paid plan renders nothing. */
export function FreeLessonsNotice() {
  const { accents } = useTheme();
  const { remainingEntryCount } = usePlan();
  if (remainingEntryCount === null) return null;

  const accent = remainingEntryCount <= LOW_REMAINING_COUNT ? 'amber' : 'blue';
  const { tint, soft } = accents[accent];
  const message = describeFreeLessons(remainingEntryCount);
  return (
    <Touchable
      aria-label={`${message}, See plans`}
      onPress={() => openPaywall('plan')}
      style={[styles.notice, { backgroundColor: tint, borderColor: soft }]}
    >
      <Icon name="sparkles" size={16} accent={accent} />
      <Row wrap style={styles.body}>
        <Text variant="caption" accent={accent} style={styles.text}>
          {message}
        </Text>
        <Text variant="label" accent={accent}>
          See plans
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  body: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
});
