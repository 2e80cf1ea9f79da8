import { useSelector } from 'react-redux';

import { useListStudentsQuery } from '../store/endpoints/students';
import { selectStudentId } from '../store/selectionSlice';

const NO_STUDENTS = [];

/** selectedStudent is the switcher's choice: null for All, and the only student when there is one. */
export function useStudents() {
  const query = useListStudentsQuery();
  const selectedId = useSelector(selectStudentId);
  const students = query.data ?? NO_STUDENTS;
  const activeStudents = students.filter((student) => !student.archived);
  const selectedStudent =
    activeStudents.length === 1
      ? activeStudents[0]
      : (activeStudents.find(({ id }) => id === selectedId) ?? null);
  return { query, students, activeStudents, selectedStudent };
}
