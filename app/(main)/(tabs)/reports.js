import { ReportsScreen } from '../../../src/components/reports/ReportsScreen';

export default function ReportsRoute() {
  return <ReportsScreen />;
}
