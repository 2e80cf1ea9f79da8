import { router } from 'expo-router';
import { useState } from 'react';

import { getStudentNameError } from '../../domain/names';
import { getDefaultSchoolYearRange, getSchoolYearErrors } from '../../domain/schoolYears';
import { getStateCodeError, parseTargetNumbers } from '../../domain/targets';
import { useFormState } from '../../hooks/useFormState';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { useCompleteOnboardingMutation } from '../../store/endpoints/onboarding';
import { Button } from '../ui/Button';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { SchoolYearStep } from './SchoolYearStep';
import { StepHeader } from './StepHeader';
import { StudentStep } from './StudentStep';
import { TargetStep } from './TargetStep';

const STEPS = [
  { Step: StudentStep, getErrors: ({ name }) => ({ name: getStudentNameError(name) }) },
  {
    Step: TargetStep,
    getErrors: (values) => ({
      stateCode: getStateCodeError(values.stateCode),
      ...parseTargetNumbers(values).errors,
    }),
  },
  { Step: SchoolYearStep, getErrors: getSchoolYearErrors },
];

export function OnboardingScreen() {
  const today = useToday();
  const [stepIndex, setStepIndex] = useState(0);
  const [completeOnboarding] = useCompleteOnboardingMutation();
  const form = useFormState({
    name: '',
    stateCode: null,
    grade: null,
    days: '',
    hours: '',
    ...getDefaultSchoolYearRange(today),
  });
  const { Step, getErrors } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const [finishSetup, isSaving] = useSubmit(async () => {
    const { error } = await completeOnboarding(form.values);
    if (error) form.showError(error);
  });

  function submitStep() {
    if (!form.validate(getErrors(form.values))) return;
    if (isLastStep) finishSetup();
    else setStepIndex(stepIndex + 1);
  }

  // The key starts each step scrolled to the top.
  return (
    <Screen
      key={stepIndex}
      scrollRef={form.scrollRef}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={() => setStepIndex(stepIndex - 1)}
        />
      }
      footer={
        <>
          <SaveFooter
            label={isLastStep ? 'Finish setup' : 'Continue'}
            error={isLastStep && form.saveError}
            isSaving={isSaving}
            onSave={submitStep}
          />
          {stepIndex === 0 && (
            <Button
              label="Restore from a backup"
              variant="plain"
              onPress={() => router.navigate('/restore')}
            />
          )}
        </>
      }
    >
      <Step form={form} onSubmit={submitStep} />
    </Screen>
  );
}
