import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ALL_STUDENTS,
  ALL_SUBJECTS,
  toStudentOption,
  toSubjectOption,
} from '../entries/filterOptions';
import { toSchoolYearOption } from '../schoolYears/SchoolYearPill';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { PickerSheet } from '../ui/PickerSheet';
import { TextField } from '../ui/TextField';

const MAX_SEARCH_LENGTH = 100;

const NO_SCHOOL_YEAR = {
  value: null,
  title: 'No school year',
  subtitle: 'Lessons dated outside your school years',
};

function FilterChip({ title, label, isSelected, ...pickerProps }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}, ${label}`}
        trailingIcon="chevron-down"
        isCompact
        isSelected={isSelected}
        onPress={() => setIsPickerOpen(true)}
        style={styles.chip}
      />
      {isPickerOpen && (
        <PickerSheet title={title} onClose={() => setIsPickerOpen(false)} {...pickerProps} />
      )}
    </>
  );
}

/** filters is the result of useLogFilters. */
export function LogToolbar({ filters }) {
  const { student, subject, schoolYear, searchText } = filters;
  const yearOptions = filters.schoolYears.map(toSchoolYearOption);
  return (
    <>
      {searchText !== null && (
        <TextField
          aria-label="Search notes"
          placeholder="Search notes"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={filters.setSearchText}
        />
      )}
      <ChipScroller>
        <FilterChip
          title="Student"
          label={student?.name ?? ALL_STUDENTS.title}
          isSelected={student !== null}
          options={[ALL_STUDENTS, ...filters.students.map(toStudentOption)]}
          selectedValue={student?.id ?? null}
          onSelect={filters.selectStudent}
        />
        <FilterChip
          title="Subject"
          label={subject?.name ?? ALL_SUBJECTS.title}
          isSelected={subject !== null}
          options={[ALL_SUBJECTS, ...filters.subjects.map(toSubjectOption)]}
          selectedValue={subject?.id ?? null}
          onSelect={filters.selectSubject}
        />
        <FilterChip
          title="School year"
          label={schoolYear?.label ?? NO_SCHOOL_YEAR.title}
          isSelected={!schoolYear?.isActive}
          options={filters.hasEntriesOutsideYears ? [...yearOptions, NO_SCHOOL_YEAR] : yearOptions}
          selectedValue={schoolYear?.id ?? null}
          onSelect={filters.selectSchoolYear}
        />
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 260 },
});
