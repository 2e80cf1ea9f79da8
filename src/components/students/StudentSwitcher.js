import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { useStudents } from '../../hooks/useStudents';
import { studentSelected } from '../../store/selectionSlice';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { StudentChip } from './StudentChip';

/** The space kept before the selected pill, which leaves part of the previous one visible. */
const LEADING_WIDTH = 80;

/** Keeps the selected pill in view, as a student can also be chosen from a row or another tab. */
function useSelectionScrolling(selectedId) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [offsetsById, setOffsetsById] = useState({});
  const offset = offsetsById[selectedId] ?? 0;
  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, offset - LEADING_WIDTH),
      animated: !isMotionReduced,
    });
  }, [offset, isMotionReduced]);

  function trackOffset(id, { nativeEvent: { layout } }) {
    setOffsetsById((offsets) => ({ ...offsets, [id]: layout.x }));
  }
  return { scrollRef, trackOffset };
}

export function StudentSwitcher() {
  const dispatch = useDispatch();
  const { activeStudents, selectedStudent } = useStudents();
  const { scrollRef, trackOffset } = useSelectionScrolling(selectedStudent?.id);
  return (
    <ChipScroller ref={scrollRef}>
      {activeStudents.length > 1 && (
        <Chip
          role="radio"
          label="All"
          isSelected={!selectedStudent}
          onPress={() => dispatch(studentSelected(null))}
        />
      )}
      {activeStudents.map((student) => (
        <View key={student.id} onLayout={(event) => trackOffset(student.id, event)}>
          <StudentChip
            role="radio"
            student={student}
            isSelected={student.id === selectedStudent?.id}
            onPress={() => dispatch(studentSelected(student.id))}
          />
        </View>
      ))}
      {activeStudents.length === 1 && (
        <Chip label="Add student" icon="add" onPress={() => router.navigate('/students/new')} />
      )}
    </ChipScroller>
  );
}
