import { formatDate } from '../../domain/dates';
import {
  buildTarget,
  chooseStateRule,
  EMPTY_ENROLLMENT,
  findStateRule,
  getCustomNumbers,
  hasGradeBands,
  hasTargetNumber,
  parseTargetNumbers,
  parseValidTargetNumbers,
  resolveRequirement,
} from '../../domain/targets';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormState } from '../../hooks/useFormState';
import { useStudents } from '../../hooks/useStudents';
import { useSubmit } from '../../hooks/useSubmit';
import { useYearTarget } from '../../hooks/useYearTarget';
import { useUpdateTargetMutation } from '../../store/endpoints/targets';
import { DateRangeFields } from '../schoolYears/DateRangeFields';
import { useDateRangeApproval } from '../schoolYears/useDateRangeApproval';
import { StudentTargetList } from '../students/StudentTargetList';
import { Button } from '../ui/Button';
import { FormBoundary } from '../ui/FormBoundary';
import { Notice } from '../ui/Notice';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useToast } from '../ui/ToastProvider';
import { GradeBandList } from './GradeBandList';
import { RequirementTiles } from './RequirementTiles';
import { StateField } from './StateField';
import { StateTargetFields } from './StateTargetFields';
import { toNumberValues } from './TargetNumberFields';

/** Edits the target of schoolYearId, which defaults to the active year. */
export function TargetScreen({ schoolYearId }) {
  const { query, activeStudents } = useStudents();
  const { queries, ...yearTarget } = useYearTarget(schoolYearId);
  return (
    <FormBoundary title="Target" queries={[query, ...queries]}>
      {() => <TargetForm students={activeStudents} {...yearTarget} />}
    </FormBoundary>
  );
}

function NewerRuleNotice({ stateRule, onAccept }) {
  const latestRule = findStateRule(stateRule.code);
  if (!latestRule || latestRule.checkedOn <= stateRule.checkedOn) return null;
  return (
    <Notice
      tone="brand"
      title={`${latestRule.name} was checked again on ${formatDate(latestRule.checkedOn)}`}
      message="This year keeps the rule you chose unless you switch. Nothing changes until you save."
    >
      <Button label="Use the newer rule" variant="plain" onPress={onAccept} />
    </Notice>
  );
}

function StateNumbers({ target }) {
  const { stateRule } = target;
  if (hasGradeBands(stateRule)) return <GradeBandList stateRule={stateRule} />;
  if (!hasTargetNumber(stateRule)) return null;
  return <RequirementTiles requirement={resolveRequirement(target, EMPTY_ENROLLMENT)} />;
}

function TargetForm({ students, schoolYear, target, getEnrollment }) {
  const form = useFormState({
    stateCode: target.stateCode,
    usesLatestRule: false,
    ...toNumberValues(getCustomNumbers(target)),
    startDate: schoolYear.startDate,
    endDate: schoolYear.endDate,
  });
  const [updateTarget] = useUpdateTargetMutation();
  const approveDateRange = useDateRangeApproval(form, schoolYear);
  const leave = useDiscardGuard(form.hasChanges);
  const showToast = useToast();
  const stateRule = chooseStateRule(target, form.values);
  const editedTarget = buildTarget(stateRule, parseValidTargetNumbers(form.values));

  const [save, isSaving] = useSubmit(async () => {
    if (!form.validate(parseTargetNumbers(form.values).errors)) return;
    if (!(await approveDateRange())) return;
    const { error } = await updateTarget({ schoolYearId: schoolYear.id, ...form.values });
    if (error) return form.showError(error);
    showToast('Target saved');
    leave();
  });

  return (
    <Screen
      title={`Target for ${schoolYear.label}`}
      scrollRef={form.scrollRef}
      footer={
        <SaveFooter label="Save target" error={form.saveError} isSaving={isSaving} onSave={save} />
      }
    >
      <StateField form={form} />
      {stateRule && (
        <>
          <NewerRuleNotice
            stateRule={stateRule}
            onAccept={() => form.changeValues({ usesLatestRule: true })}
          />
          <StateNumbers target={editedTarget} />
        </>
      )}
      <StateTargetFields form={form} stateRule={stateRule} />
      <Section title="Each student’s target">
        <StudentTargetList
          students={students}
          schoolYear={schoolYear}
          target={editedTarget}
          getEnrollment={getEnrollment}
        />
      </Section>
      <DateRangeFields form={form} />
    </Screen>
  );
}
