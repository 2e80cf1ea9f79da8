import { StyleSheet } from 'react-native';

import { getProgressRatio } from '../../domain/progress';
import { formatNumber } from '../../domain/text';
import { SPACING } from '../../theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconSquare } from '../ui/IconSquare';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** One measure of the year. With required null it shows the total only. */
export function ProgressTile({ title, icon, accent, total, formatTotal, required, caption }) {
  const hasTarget = required !== null;
  const totalText = formatTotal(total);
  const figureLabel = hasTarget ? `${totalText} of ${formatNumber(required)}` : totalText;
  return (
    <Card accent={accent} style={styles.tile}>
      <Row wrap accessible role="group" aria-label={`${title}, ${figureLabel}`}>
        <Row style={styles.title}>
          <IconSquare name={icon} accent={accent} size={28} />
          <Text variant="bodyStrong">{title}</Text>
        </Row>
        <Row gap="xs" wrap style={styles.figure}>
          <Text variant="figure" accent={accent}>
            {totalText}
          </Text>
          {hasTarget && (
            <Text variant="figureTarget" color="textSecondary">
              / {formatNumber(required)}
            </Text>
          )}
        </Row>
      </Row>
      {hasTarget && (
        <ProgressBar
          ratio={getProgressRatio(total, required)}
          label={`${title} progress`}
          accent={accent}
        />
      )}
      <Text variant="caption" accent={accent}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm, paddingVertical: SPACING.md },
  title: { flexGrow: 1 },
  figure: { maxWidth: '100%', alignItems: 'baseline' },
});
