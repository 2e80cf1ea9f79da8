import { useSelector } from 'react-redux';

import { selectToday } from '../store/sessionSlice';

export function useToday() {
  return useSelector(selectToday);
}
