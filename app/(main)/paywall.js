import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '../../src/components/plan/PaywallScreen';

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams();
  return <PaywallScreen reason={reason} />;
}
