import { useLocalSearchParams } from 'expo-router';

import { RepeatScreen } from '../../src/components/repeat/RepeatScreen';

export default function RepeatRoute() {
  const { sourceDate } = useLocalSearchParams();
  return <RepeatScreen initialSourceDate={sourceDate} />;
}
