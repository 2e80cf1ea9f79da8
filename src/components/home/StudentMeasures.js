import { StyleSheet } from 'react-native';

import { formatTotalHours } from '../../domain/hours';
import { getProgressRatio } from '../../domain/progress';
import { formatCount, formatNumber } from '../../domain/text';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function hasTarget({ required }) {
  return required !== null;
}

function describeDays(total, required) {
  return required === null ? formatCount(total, 'day') : `${total} / ${required} days`;
}

function describeHours(total, required, unit) {
  const targetText = required === null ? '' : ` / ${formatNumber(required)}`;
  return `${formatTotalHours(total)}${targetText} ${unit}`;
}

/** Returns { main, core }: two lists of { name, total, required, text, accent }. core may be empty. */
export function buildMeasures({ totals, requirement }) {
  const buildHoursMeasure = (name, unit, accent) => ({
    name,
    total: totals[name],
    required: requirement[name],
    text: describeHours(totals[name], requirement[name], unit),
    accent,
  });
  const daysMeasure = {
    name: 'days',
    total: totals.dayCount,
    required: requirement.days,
    text: describeDays(totals.dayCount, requirement.days),
    accent: 'green',
  };
  return {
    main: [daysMeasure, buildHoursMeasure('hours', 'h', 'blue')],
    core: [
      buildHoursMeasure('coreHours', 'core', 'indigo'),
      buildHoursMeasure('coreHoursAtHome', 'at home', 'teal'),
    ].filter(hasTarget),
  };
}

function MeasureBar({ measure: { total, required, accent } }) {
  return <ProgressBar ratio={getProgressRatio(total, required)} accent={accent} height={6} />;
}

function MeasureCaption({ measure }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {measure.text}
    </Text>
  );
}

/** At most one of measures has a target. Its bar takes the whole width and its caption comes first. */
function SharedBar({ measures }) {
  const barMeasure = measures.find(hasTarget);
  const totalMeasures = measures.filter((measure) => !hasTarget(measure));
  return (
    <Column gap="xs">
      {barMeasure && <MeasureBar measure={barMeasure} />}
      <Row wrap gap="xs" style={styles.captions}>
        {barMeasure && <MeasureCaption measure={barMeasure} />}
        {totalMeasures.map((measure) => (
          <MeasureCaption key={measure.name} measure={measure} />
        ))}
      </Row>
    </Column>
  );
}

export function MeasurePair({ measures }) {
  if (!measures.every(hasTarget)) return <SharedBar measures={measures} />;
  return (
    <Row wrap style={styles.columns}>
      {measures.map((measure) => (
        <Column key={measure.name} gap="xs" style={styles.column}>
          <MeasureBar measure={measure} />
          <MeasureCaption measure={measure} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  captions: { justifyContent: 'space-between' },
  caption: { maxWidth: '100%' },
  columns: { alignItems: 'flex-start' },
  // Two equal columns, which stack when a caption needs more than its half.
  column: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
