import { TabScreen } from '../../../src/components/ui/TabScreen';

export default function LogRoute() {
  return <TabScreen title="Log" />;
}
