import { router } from 'expo-router';

import { formatBackupAge } from '../../domain/backups';
import { useToday } from '../../hooks/useToday';
import { useGetSettingsQuery } from '../../store/endpoints/settings';
import { ListRow } from '../ui/ListRow';

export function BackupRow() {
  const today = useToday();
  const { data: settings } = useGetSettingsQuery();
  return (
    <ListRow
      icon="archive"
      accent="teal"
      title="Back up and restore"
      value={settings && formatBackupAge(settings.lastBackupAt, today)}
      onPress={() => router.navigate('/backup')}
    />
  );
}
