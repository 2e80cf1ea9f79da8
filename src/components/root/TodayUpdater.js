import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { toDate } from '../../domain/dates';
import { useDevice } from '../../hooks/useDevice';
import { todayChanged } from '../../store/sessionSlice';

/** Reads the phone's date again at midnight and on every resume. */
export function TodayUpdater() {
  const { appState, clock } = useDevice();
  const dispatch = useDispatch();

  useEffect(() => {
    let timeoutId;
    function updateToday() {
      const now = clock.getNow();
      dispatch(todayChanged(toDate(now)));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateToday, startOfDay(addDays(now, 1)) - now);
    }

    updateToday();
    const unsubscribe = appState.subscribe((state) => {
      if (state === 'active') updateToday();
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [appState, clock, dispatch]);

  return null;
}
