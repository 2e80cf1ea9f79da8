import { StyleSheet } from 'react-native';

import { formatNumber } from '../../domain/text';
import { SPACING } from '../../theme';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

/** One row of the imported file, described as its entry in ROW_LISTS describes it. */
export function FileRow({ row, list, style }) {
  const { title, detail } = list.describeRow(row);
  return (
    <Column accessible gap="xs" style={[styles.row, style]}>
      <Text variant="label" accent={list.accent}>
        Line {formatNumber(row.lineNumber)}
      </Text>
      <Text variant="bodyMedium">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
