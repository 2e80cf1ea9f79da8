import { ABSENCE_LABELS } from '../../domain/absences';
import { useRemoveAbsencesMutation } from '../../store/endpoints/absences';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ABSENCE_APPEARANCES } from './absenceAppearances';

/** Lists absences, each { date, student, reason }, with a button that removes the mark. */
export function AbsenceList({ absences }) {
  const [removeAbsences, { error }] = useRemoveAbsencesMutation();
  return (
    <>
      {error && (
        <Notice tone="error" title="The day off wasn’t removed" message={error.userMessage} />
      )}
      <ListCard>
        {absences.map(({ date, student, reason }) => (
          <ListRow
            key={student.id}
            {...ABSENCE_APPEARANCES[reason]}
            title={ABSENCE_LABELS[reason]}
            subtitle={student.name}
            trailing={
              <Button
                label="Remove"
                aria-label={`Remove ${student.name}’s day off`}
                variant="plainDanger"
                onPress={() =>
                  removeAbsences({ studentIds: [student.id], startDate: date, endDate: date })
                }
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
