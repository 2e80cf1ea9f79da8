import { normalizeName } from '../../domain/names';
import {
  buildTarget,
  EMPTY_ENROLLMENT,
  findStateRule,
  getStateNumbers,
  hasGradeBands,
  hasTargetNumber,
  parseValidTargetNumbers,
  resolveRequirement,
} from '../../domain/targets';
import { GradeField } from '../students/GradeField';
import { RequirementTiles } from '../targets/RequirementTiles';
import { StateField } from '../targets/StateField';
import { StateTargetFields } from '../targets/StateTargetFields';
import { IconSquare } from '../ui/IconSquare';
import { Notice } from '../ui/Notice';
import { STEP_MARK_SIZE, StepIntroduction } from './StepIntroduction';

export function TargetStep({ form }) {
  const { name, stateCode, grade } = form.values;
  const stateRule = findStateRule(stateCode);
  const target = buildTarget(stateRule, parseValidTargetNumbers(form.values));
  return (
    <>
      <StepIntroduction
        mark={<IconSquare name="flag" size={STEP_MARK_SIZE} />}
        title="Where do you homeschool?"
        message="Your state sets the days and hours to aim for. You can change them any time."
      />
      <StateField form={form} />
      {hasGradeBands(stateRule) && (
        <GradeField form={form} label={`${normalizeName(name)}’s grade`} stateRule={stateRule} />
      )}
      {hasTargetNumber(getStateNumbers(stateRule, grade)) && (
        <RequirementTiles
          requirement={resolveRequirement(target, { ...EMPTY_ENROLLMENT, grade })}
        />
      )}
      {stateCode && <StateTargetFields form={form} stateRule={stateRule} grade={grade} />}
      {!stateRule && (
        <Notice message="Hearthbook summarizes state rules and doesn’t give legal advice. Confirm the rules with your state." />
      )}
    </>
  );
}
