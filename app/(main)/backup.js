import { BackupScreen } from '../../src/components/backup/BackupScreen';

export default function BackupRoute() {
  return <BackupScreen />;
}
