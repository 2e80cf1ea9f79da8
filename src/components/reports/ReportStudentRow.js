import { useState } from 'react';

import { useStudents } from '../../hooks/useStudents';
import { ALL_STUDENTS, toStudentOption } from '../entries/filterOptions';
import { ListRow } from '../ui/ListRow';
import { PickerSheet } from '../ui/PickerSheet';

const ALL_OPTION = { ...ALL_STUDENTS, subtitle: 'Spreadsheet only' };

/** A null studentId means all students. */
export function ReportStudentRow({ studentId, onSelect }) {
  const { students, activeStudents } = useStudents();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const archivedStudents = students.filter((student) => student.archived);
  const studentOptions = [...activeStudents, ...archivedStudents].map(toStudentOption);
  return (
    <>
      <ListRow
        title="Student"
        icon="person"
        accent="indigo"
        value={students.find(({ id }) => id === studentId)?.name ?? ALL_OPTION.title}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title="Student"
          options={students.length > 1 ? [...studentOptions, ALL_OPTION] : studentOptions}
          selectedValue={studentId}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
