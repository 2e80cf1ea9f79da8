import { useDispatch } from 'react-redux';

import { formatDate, formatDateRange } from '../../domain/dates';
import { getNextSchoolYear } from '../../domain/schoolYears';
import { hasOwnTarget } from '../../domain/targets';
import { formatList } from '../../domain/text';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useStudents } from '../../hooks/useStudents';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { useRollOverSchoolYearMutation } from '../../store/endpoints/schoolYears';
import { useListEnrollmentsQuery } from '../../store/endpoints/targets';
import { schoolYearSelected } from '../../store/selectionSlice';
import { Button } from '../ui/Button';
import { MessageTile } from '../ui/MessageTile';
import { Text } from '../ui/Text';
import { useToast } from '../ui/ToastProvider';

/** Offers the next school year once today is past the active one. */
export function RolloverNotice() {
  const today = useToday();
  const { query, schoolYears, activeYear } = useSchoolYears();
  if (!activeYear || today <= activeYear.endDate) return null;
  return (
    <RolloverCard
      activeYear={activeYear}
      nextYear={getNextSchoolYear(schoolYears)}
      isRefreshing={query.isFetching}
    />
  );
}

function describeRollover(nextYear) {
  const effect = nextYear.id
    ? 'It keeps any target and grades you gave it. Other grades move up by one.'
    : 'Targets carry over and grades move up by one.';
  return `${nextYear.label} runs ${formatDateRange(nextYear)}. ${effect} Earlier records stay as they are.`;
}

/** A student's own target is copied unchanged, and can be below the state's for the next grade. */
function OwnTargetReminder({ schoolYearId }) {
  const { activeStudents } = useStudents();
  const { data: enrollments = [] } = useListEnrollmentsQuery(schoolYearId);
  const studentIds = enrollments.filter(hasOwnTarget).map(({ studentId }) => studentId);
  const names = activeStudents.filter(({ id }) => studentIds.includes(id)).map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Text variant="label" accent="indigo">
      You set a separate target for {formatList(names)}. Check that it fits the new year.
    </Text>
  );
}

function RolloverCard({ activeYear, nextYear, isRefreshing }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [rollOver] = useRollOverSchoolYearMutation();

  const [startNextYear, isStarting] = useSubmit(async () => {
    const { data: startedYear, error } = await rollOver();
    if (error) return showToast(error.userMessage, 'error');
    dispatch(schoolYearSelected(null));
    showToast(`${startedYear.label} has started`);
  });

  return (
    <MessageTile
      icon="school"
      accent="indigo"
      title={`${activeYear.label} ended on ${formatDate(activeYear.endDate, 'MMM d')}`}
      message={describeRollover(nextYear)}
    >
      <OwnTargetReminder schoolYearId={activeYear.id} />
      {/* The button waits for the refreshed years, so a second tap cannot skip a year. */}
      <Button
        label={`Start ${nextYear.label}`}
        isLoading={isStarting || isRefreshing}
        onPress={startNextYear}
      />
    </MessageTile>
  );
}
