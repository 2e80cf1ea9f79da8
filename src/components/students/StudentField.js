import { toggleItem } from '../../domain/collections';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { StudentChip } from './StudentChip';

/** Chooses any number of students, or exactly one with isSingleChoice. */
export function StudentField({
  students,
  selectedIds,
  isSingleChoice = false,
  onChange,
  ...fieldProps
}) {
  return (
    <Field label="Who" {...fieldProps}>
      <Row wrap>
        {students.map((student) => (
          <StudentChip
            key={student.id}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            student={student}
            isSelected={selectedIds.includes(student.id)}
            onPress={() =>
              onChange(isSingleChoice ? [student.id] : toggleItem(selectedIds, student.id))
            }
          />
        ))}
      </Row>
    </Field>
  );
}
