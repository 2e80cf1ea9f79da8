import { LogScreen } from '../../../src/components/log/LogScreen';

export default function LogRoute() {
  return <LogScreen />;
}
