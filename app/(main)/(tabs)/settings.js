import { TabScreen } from '../../../src/components/ui/TabScreen';

export default function SettingsRoute() {
  return <TabScreen title="Settings" />;
}
