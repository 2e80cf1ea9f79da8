import { ImportScreen } from '../../src/components/import/ImportScreen';

export default function ImportRoute() {
  return <ImportScreen />;
}
