import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { formatDateRange } from '../../domain/dates';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { schoolYearSelected } from '../../store/selectionSlice';
import { Chip } from '../ui/Chip';
import { PickerSheet } from '../ui/PickerSheet';

export function toSchoolYearOption(schoolYear) {
  return {
    value: schoolYear.id,
    title: schoolYear.isActive ? `${schoolYear.label} (active)` : schoolYear.label,
    subtitle: formatDateRange(schoolYear),
  };
}

/** Chooses the year that the tabs show. It never changes the active year. */
export function SchoolYearPill() {
  const dispatch = useDispatch();
  const { schoolYears, activeYear, viewedYear } = useSchoolYears();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!viewedYear) return null;
  return (
    <>
      <Chip
        label={viewedYear.label}
        aria-label={`School year, ${viewedYear.label}`}
        isCompact
        trailingIcon="chevron-down"
        isSelected={!viewedYear.isActive}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title="School year"
          options={schoolYears.map(toSchoolYearOption)}
          selectedValue={viewedYear.id}
          onSelect={(id) => dispatch(schoolYearSelected(id === activeYear.id ? null : id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
