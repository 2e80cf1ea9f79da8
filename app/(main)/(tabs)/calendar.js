import { TabScreen } from '../../../src/components/ui/TabScreen';

export default function CalendarRoute() {
  return <TabScreen title="Calendar" />;
}
