import { formatDate } from '../../domain/dates';
import { LEGAL_DISCLAIMER } from '../../domain/targets';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** A rule's text, source and check date. The disclaimer leads, as a long text would push it out of view. */
export function StateRuleSummary({ stateRule }) {
  return (
    <Card>
      <Notice message={LEGAL_DISCLAIMER} />
      <Text>{stateRule.summary}</Text>
      <Column gap="xs">
        <Footnote>{stateRule.sourceLabel}</Footnote>
        <Footnote>Checked {formatDate(stateRule.checkedOn)}</Footnote>
      </Column>
    </Card>
  );
}
