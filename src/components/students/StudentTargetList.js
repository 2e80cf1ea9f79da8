import { router } from 'expo-router';

import { formatGrade } from '../../domain/grades';
import {
  formatRequirement,
  hasGradeBands,
  hasOwnTarget,
  resolveRequirement,
} from '../../domain/targets';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

function describeEnrollment(target, enrollment) {
  const { grade } = enrollment;
  const missingGradeLabel = hasGradeBands(target.stateRule) ? 'No grade yet' : null;
  return [
    grade === null ? missingGradeLabel : formatGrade(grade),
    formatRequirement(resolveRequirement(target, enrollment)),
    hasOwnTarget(enrollment) && 'Own target',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Lists students with their grade and resulting target in schoolYear. A row opens the student. */
export function StudentTargetList({ students, schoolYear, target, getEnrollment }) {
  return (
    <ListCard>
      {students.map((student) => (
        <ListRow
          key={student.id}
          leading={<Avatar student={student} size={40} />}
          title={student.name}
          subtitle={describeEnrollment(target, getEnrollment(student.id))}
          onPress={() =>
            router.navigate({
              pathname: '/students/[id]',
              params: { id: student.id, schoolYearId: schoolYear.id },
            })
          }
        />
      ))}
    </ListCard>
  );
}
