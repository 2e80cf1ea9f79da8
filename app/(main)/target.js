import { useLocalSearchParams } from 'expo-router';

import { TargetScreen } from '../../src/components/targets/TargetScreen';

export default function TargetRoute() {
  const { schoolYearId } = useLocalSearchParams();
  return <TargetScreen schoolYearId={schoolYearId} />;
}
