import { containsDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { DateRangeFields } from '../schoolYears/DateRangeFields';
import { IconSquare } from '../ui/IconSquare';
import { MessageTile } from '../ui/MessageTile';
import { Notice } from '../ui/Notice';
import { STEP_MARK_SIZE, StepIntroduction } from './StepIntroduction';

export function SchoolYearStep({ form }) {
  const today = useToday();
  const { startDate, endDate } = form.values;
  const excludesToday = startDate <= endDate && !containsDate(form.values, today);
  return (
    <>
      <StepIntroduction
        mark={<IconSquare name="calendar" accent="green" size={STEP_MARK_SIZE} />}
        title="When is your school year?"
        message="Lessons between these dates count toward the year, including ones you add from earlier days."
      />
      <DateRangeFields form={form} />
      {excludesToday && (
        <Notice
          tone="warning"
          message="Today is outside these dates, so today’s lessons won’t count toward this year."
        />
      )}
      <MessageTile
        icon="phone-portrait"
        accent="teal"
        title="Your records stay on this phone"
        message="They aren’t sent anywhere, and your phone’s cloud backup is off for Hearthbook. If you lose the phone, a backup file is the only way to get your records back. Make one for free in Settings."
      />
    </>
  );
}
