// Options of a PickerSheet that filters entries by student or subject.
import { SubjectIcon } from '../subjects/SubjectIcon';
import { Avatar } from '../ui/Avatar';

export const ALL_STUDENTS = { value: null, title: 'All students', icon: 'people', accent: 'slate' };
export const ALL_SUBJECTS = { value: null, title: 'All subjects', icon: 'apps', accent: 'slate' };

export function toStudentOption(student) {
  return {
    value: student.id,
    title: student.name,
    subtitle: student.archived ? 'Archived' : undefined,
    leading: <Avatar student={student} />,
  };
}

export function toSubjectOption(subject) {
  return {
    value: subject.id,
    title: subject.name,
    subtitle: subject.hidden ? 'Hidden' : undefined,
    leading: <SubjectIcon subject={subject} size={32} />,
  };
}
