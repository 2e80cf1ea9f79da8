import { useDispatch } from 'react-redux';

import { useDevice } from '../../hooks/useDevice';
import { stopTimer } from '../../store/draftThunks';

/** Returns a function that stops the timer and fills the hours of its draft. */
export function useStopTimer() {
  const dispatch = useDispatch();
  const { clock, haptics } = useDevice();
  return () => {
    dispatch(stopTimer(clock.getNow()));
    haptics.notifySuccess();
  };
}
