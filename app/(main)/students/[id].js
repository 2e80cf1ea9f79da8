import { useLocalSearchParams } from 'expo-router';

import { StudentFormScreen } from '../../../src/components/students/StudentFormScreen';

export default function StudentRoute() {
  const { id, schoolYearId } = useLocalSearchParams();
  return <StudentFormScreen studentId={id} schoolYearId={schoolYearId} />;
}
