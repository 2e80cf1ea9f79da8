import { Screen } from '../src/components/ui/Screen';

export default function OnboardingRoute() {
  return <Screen header={null} />;
}
