import { StyleSheet } from 'react-native';

import { formatNumber } from '../../domain/text';
import { SPACING } from '../../theme';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';

function Tile({ icon, accent, count, unit }) {
  const figure = count === null ? '—' : formatNumber(count);
  const caption = count === null ? `no set ${unit}` : unit;
  return (
    <Card
      accessible
      role="group"
      aria-label={count === null ? caption : `${figure} ${caption}`}
      accent={accent}
      style={styles.tile}
    >
      <IconSquare name={icon} accent={accent} size={30} />
      <Text variant="figure" accent={accent}>
        {figure}
      </Text>
      <Footnote>{caption}</Footnote>
    </Card>
  );
}

/** The days and hours that a requirement asks for. */
export function RequirementTiles({ requirement }) {
  return (
    <Column gap="sm">
      <Row gap="md" style={styles.row}>
        <Tile icon="calendar" accent="green" count={requirement.days} unit="school days" />
        <Tile icon="time" accent="blue" count={requirement.hours} unit="hours" />
      </Row>
      {requirement.isEitherEnough && <Footnote>Either one meets the target.</Footnote>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: SPACING.xs, padding: 14 },
});
