import { useState } from 'react';

import {
  CUSTOM_STATE_CODE,
  findStateRule,
  formatRequirement,
  hasGradeBands,
  hasTargetNumber,
  listStateRules,
} from '../../domain/targets';
import { PickerSheet } from '../ui/PickerSheet';
import { SelectField } from '../ui/SelectField';

const OPTIONS = [
  { value: CUSTOM_STATE_CODE, title: 'Custom target', subtitle: 'Set your own days and hours' },
  ...listStateRules().map((rule) => ({
    value: rule.code,
    keywords: rule.code,
    title: rule.name,
    subtitle: hasGradeBands(rule) ? 'Depends on the grade' : formatRequirement(rule),
  })),
];

/** Edits the form's stateCode. A state with numbers replaces the days and hours typed before. */
export function StateField({ form }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { stateCode } = form.values;

  function selectState(selectedCode) {
    if (selectedCode === stateCode) return;
    const stateRule = findStateRule(selectedCode);
    const replacesNumbers = stateRule !== null && hasTargetNumber(stateRule);
    form.changeValues({ stateCode: selectedCode, ...(replacesNumbers && { days: '', hours: '' }) });
  }

  return (
    <>
      <SelectField
        label="State"
        icon="location-outline"
        placeholder="Choose your state"
        value={OPTIONS.find(({ value }) => value === stateCode)?.title}
        error={form.errors.stateCode}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title="Your state"
          searchLabel="Search states"
          options={OPTIONS}
          selectedValue={stateCode}
          onSelect={selectState}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
