import { formatTotalHours } from '../../domain/hours';
import { formatList, formatNumber } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../ui/Notice';
import { describeMeasure } from './progressText';
import { ProgressTile } from './ProgressTile';

export function ProgressTiles({ view }) {
  const today = useToday();
  const { totals, requirement, isReached } = view.progress;
  const names = formatList(view.studentProgresses.map(({ student }) => student.name));
  return (
    <>
      {isReached && (
        <Notice
          tone="success"
          title="Target reached"
          message={`${names} met the target for ${view.schoolYear.label}. Further lessons still go on the record.`}
        />
      )}
      <ProgressTile
        title="School days"
        icon="calendar"
        accent="green"
        total={totals.dayCount}
        formatTotal={formatNumber}
        required={requirement.days}
        caption={describeMeasure('days', view, today)}
      />
      <ProgressTile
        title="Hours"
        icon="time"
        accent="blue"
        total={totals.hours}
        formatTotal={formatTotalHours}
        required={requirement.hours}
        caption={describeMeasure('hours', view, today)}
      />
    </>
  );
}
