import { StyleSheet } from 'react-native';

import { formatTotalHours } from '../../domain/hours';
import { countFullDays, getProgressRatio } from '../../domain/progress';
import { formatRequirement, LEGAL_DISCLAIMER } from '../../domain/targets';
import { formatCount, formatNumber } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { BarRow } from '../ui/BarRow';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { describeMeasure } from './progressText';

const CORE_MEASURES = [
  { name: 'coreHours', title: 'Core hours', accent: 'indigo' },
  { name: 'coreHoursAtHome', title: 'Core hours at home', accent: 'teal' },
];

function describeEitherRule({ student, progress: { requirement } }) {
  if (!student) return 'Days or hours: either one meets a student’s target.';
  return `${formatRequirement(requirement)}: either one meets the target.`;
}

function describeShortDays({ student, totals, requirement, isReached }) {
  const minimum = formatCount(requirement.minimumDayHours, 'hour');
  if (totals.shortDayCount === 0) return `${student.name} has no days under ${minimum}.`;
  const summary = `${student.name} has ${formatCount(totals.shortDayCount, 'day')} under ${minimum}.`;
  const fullDayCount = countFullDays(totals);
  if (isReached || requirement.days === null || fullDayCount >= requirement.days) return summary;
  return `${summary} Only full days count toward the target: ${fullDayCount} of ${requirement.days}.`;
}

function DetailLine({ icon, accent, text }) {
  return (
    <Row style={styles.line}>
      <Icon name={icon} accent={accent} />
      <Text variant="bodyMedium" style={styles.lineText}>
        {text}
      </Text>
    </Row>
  );
}

function ShortDaysLine({ studentProgress }) {
  const hasShortDays = studentProgress.totals.shortDayCount > 0;
  return (
    <DetailLine
      icon={hasShortDays ? 'hourglass-outline' : 'checkmark-circle-outline'}
      accent={hasShortDays ? 'amber' : 'green'}
      text={describeShortDays(studentProgress)}
    />
  );
}

function CoreHoursBars({ view }) {
  const today = useToday();
  const { totals, requirement } = view.progress;
  return CORE_MEASURES.map(({ name, title, accent }) => (
    <Column key={name} gap="xs">
      <BarRow
        title={title}
        value={`${formatTotalHours(totals[name])} of ${formatNumber(requirement[name])}`}
        ratio={getProgressRatio(totals[name], requirement[name])}
        accent={accent}
      />
      <Text variant="caption" accent={accent}>
        {describeMeasure(name, view, today)}
      </Text>
    </Column>
  ));
}

/** Under All, the bars are in each student's row, so only the rule is stated here. */
function CoreHours({ view }) {
  if (view.student) return <CoreHoursBars view={view} />;
  const { coreHours, coreHoursAtHome } = view.stateRule;
  return (
    <DetailLine
      icon="home-outline"
      accent="indigo"
      text={`Each student needs ${coreHours} core hours, ${coreHoursAtHome} of them at home.`}
    />
  );
}

/** What the state asks beyond two totals. Renders nothing where it asks no more. */
export function StateDetails({ view }) {
  const { studentProgresses } = view;
  const isEitherEnough = studentProgresses.some(({ requirement }) => requirement.isEitherEnough);
  const hasCoreHours = studentProgresses.some(({ requirement }) => requirement.coreHours !== null);
  const progressesWithMinimum = studentProgresses.filter(
    ({ requirement }) => requirement.minimumDayHours !== null,
  );
  if (!isEitherEnough && !hasCoreHours && progressesWithMinimum.length === 0) return null;
  return (
    <Section title={`In ${view.stateRule.name}`}>
      <Card>
        {isEitherEnough && (
          <DetailLine icon="swap-horizontal" accent="blue" text={describeEitherRule(view)} />
        )}
        {progressesWithMinimum.map((studentProgress) => (
          <ShortDaysLine key={studentProgress.student.id} studentProgress={studentProgress} />
        ))}
        {hasCoreHours && <CoreHours view={view} />}
        <Footnote>{LEGAL_DISCLAIMER}</Footnote>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  lineText: { flex: 1 },
});
