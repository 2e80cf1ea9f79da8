import { formatDate } from '../../domain/dates';
import { LEGAL_DISCLAIMER } from '../../domain/targets';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** A rule's text, source and check date, always with the disclaimer. */
export function StateRuleSummary({ stateRule }) {
  return (
    <Column>
      <Card>
        <Text>{stateRule.summary}</Text>
        <Footnote>
          {stateRule.sourceLabel} · Checked {formatDate(stateRule.checkedOn)}
        </Footnote>
      </Card>
      <Notice message={LEGAL_DISCLAIMER} />
    </Column>
  );
}
