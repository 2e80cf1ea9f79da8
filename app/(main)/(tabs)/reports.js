import { TabScreen } from '../../../src/components/ui/TabScreen';

export default function ReportsRoute() {
  return <TabScreen title="Reports" />;
}
