import { isValidDate } from '../../domain/dates';
import { useStudents } from '../../hooks/useStudents';
import { useToday } from '../../hooks/useToday';
import { useListAbsencesQuery } from '../../store/endpoints/absences';
import { useListEntriesQuery } from '../../store/endpoints/entries';
import { FormBoundary } from '../ui/FormBoundary';
import { AbsenceForm } from './AbsenceForm';

/** Preselects the students with nothing on the date or, when there are none, those who are off. */
function getInitialValues({ date, students, entries, absences }) {
  const idsWithoutLessons = students
    .map(({ id }) => id)
    .filter((id) => !entries.some(({ studentId }) => studentId === id));
  const findAbsence = (id) => absences.find(({ studentId }) => studentId === id);
  const unmarkedIds = idsWithoutLessons.filter((id) => !findAbsence(id));
  const studentIds = unmarkedIds.length > 0 ? unmarkedIds : idsWithoutLessons;
  const reason = findAbsence(studentIds[0])?.reason ?? null;
  return { studentIds, reason, startDate: date, endDate: date };
}

export function AbsenceScreen({ date: requestedDate }) {
  const today = useToday();
  const date = isValidDate(requestedDate) ? requestedDate : today;
  const range = { startDate: date, endDate: date };
  const { query: studentsQuery, activeStudents, selectedStudent } = useStudents();
  const entriesQuery = useListEntriesQuery({ filter: range });
  const absencesQuery = useListAbsencesQuery(range);
  return (
    <FormBoundary
      title="Days off"
      leadingButton="close"
      queries={[studentsQuery, entriesQuery, absencesQuery]}
    >
      {() => (
        <AbsenceForm
          students={activeStudents}
          initialValues={getInitialValues({
            date,
            students: selectedStudent ? [selectedStudent] : activeStudents,
            entries: entriesQuery.data,
            absences: absencesQuery.data,
          })}
        />
      )}
    </FormBoundary>
  );
}
