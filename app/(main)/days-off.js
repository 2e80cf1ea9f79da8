import { useLocalSearchParams } from 'expo-router';

import { AbsenceScreen } from '../../src/components/absences/AbsenceScreen';

export default function DaysOffRoute() {
  const { date } = useLocalSearchParams();
  return <AbsenceScreen date={date} />;
}
