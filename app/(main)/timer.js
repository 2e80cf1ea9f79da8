import { useLocalSearchParams } from 'expo-router';

import { TimerScreen } from '../../src/components/timer/TimerScreen';

export default function TimerRoute() {
  const { draftId } = useLocalSearchParams();
  return <TimerScreen draftId={draftId} />;
}
