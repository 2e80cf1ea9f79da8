import { useDispatch } from 'react-redux';

import { formatDate } from '../../domain/dates';
import { getNextSchoolYear } from '../../domain/schoolYears';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { useRollOverSchoolYearMutation } from '../../store/endpoints/schoolYears';
import { schoolYearSelected } from '../../store/selectionSlice';
import { Button } from '../ui/Button';
import { MessageTile } from '../ui/MessageTile';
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

  const effect = nextYear.id
    ? `Each student moves up a grade, stopping at 12. ${nextYear.label} keeps any target and grades you gave it.`
    : 'Your targets carry over and each student moves up a grade, stopping at 12.';
  return (
    <MessageTile
      icon="school"
      accent="indigo"
      title={`${activeYear.label} ended on ${formatDate(activeYear.endDate, 'MMM d')}`}
      message={`${effect} Your ${activeYear.label} records stay as they are.`}
    >
      {/* The button waits for the refreshed years, so a second tap cannot skip a year. */}
      <Button
        label={`Start ${nextYear.label}`}
        isLoading={isStarting || isRefreshing}
        onPress={startNextYear}
      />
    </MessageTile>
  );
}
