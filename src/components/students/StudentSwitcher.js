import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useStudents } from '../../hooks/useStudents';
import { studentSelected } from '../../store/selectionSlice';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { StudentChip } from './StudentChip';

export function StudentSwitcher() {
  const dispatch = useDispatch();
  const { activeStudents, selectedStudent } = useStudents();
  return (
    <ChipScroller>
      {activeStudents.length > 1 && (
        <Chip
          role="radio"
          label="All"
          isSelected={!selectedStudent}
          onPress={() => dispatch(studentSelected(null))}
        />
      )}
      {activeStudents.map((student) => (
        <StudentChip
          key={student.id}
          role="radio"
          student={student}
          isSelected={student.id === selectedStudent?.id}
          onPress={() => dispatch(studentSelected(student.id))}
        />
      ))}
      {activeStudents.length === 1 && (
        <Chip label="Add student" icon="add" onPress={() => router.push('/students/new')} />
      )}
    </ChipScroller>
  );
}
