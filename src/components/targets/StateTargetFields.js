import { getStateNumbers } from '../../domain/targets';
import { StateRuleSummary } from './StateRuleSummary';
import { TargetNumberFields } from './TargetNumberFields';

/** The parent's own days and hours, then the text of stateRule, which is null for a custom target. */
export function StateTargetFields({ form, stateRule, grade = null }) {
  return (
    <>
      <TargetNumberFields
        key={form.values.stateCode}
        form={form}
        defaultNumbers={getStateNumbers(stateRule, grade)}
        switchLabel="Use my own numbers"
        defaultHint="A blank field follows your state."
      />
      {stateRule && <StateRuleSummary stateRule={stateRule} />}
    </>
  );
}
