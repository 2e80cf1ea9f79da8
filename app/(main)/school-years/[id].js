import { useLocalSearchParams } from 'expo-router';

import { SchoolYearFormScreen } from '../../../src/components/schoolYears/SchoolYearFormScreen';

export default function SchoolYearRoute() {
  const { id } = useLocalSearchParams();
  return <SchoolYearFormScreen schoolYearId={id} />;
}
