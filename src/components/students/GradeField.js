import { useState } from 'react';

import { formatGrade, GRADES } from '../../domain/grades';
import { hasGradeBands, isOutsideGradeBands } from '../../domain/targets';
import { PickerSheet } from '../ui/PickerSheet';
import { SelectField } from '../ui/SelectField';

const OPTIONS = [
  { value: null, title: 'No grade' },
  ...GRADES.map((grade) => ({ value: grade, title: formatGrade(grade) })),
];

function getHint(stateRule, grade) {
  if (!hasGradeBands(stateRule)) return 'Optional. It’s printed on reports.';
  if (grade === null)
    return `${stateRule.name} sets hours by grade. Without one, the highest applies.`;
  if (isOutsideGradeBands(stateRule, grade)) {
    return `${stateRule.name} has no set number for this grade. You can enter your own below.`;
  }
  return null;
}

/** Edits the form's grade, and says what it means under stateRule. */
export function GradeField({ form, label = 'Grade', stateRule }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { grade } = form.values;
  return (
    <>
      <SelectField
        label={label}
        icon="school-outline"
        placeholder="Choose a grade"
        value={grade === null ? null : formatGrade(grade)}
        hint={getHint(stateRule, grade)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={label}
          options={OPTIONS}
          selectedValue={grade}
          onSelect={(selectedGrade) => form.changeValues({ grade: selectedGrade })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
