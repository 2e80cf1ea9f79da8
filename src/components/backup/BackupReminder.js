import { router } from 'expo-router';

import { formatDate, toDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import {
  useDismissBackupReminderMutation,
  useGetBackupReminderQuery,
} from '../../store/endpoints/backup';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/ToastProvider';

export function BackupReminder() {
  const { data: reminder } = useGetBackupReminderQuery(useToday());
  const [dismissReminder] = useDismissBackupReminderMutation();
  const showToast = useToast();
  if (!reminder) return null;

  async function handleDismiss() {
    const { error } = await dismissReminder();
    if (error) showToast(error.userMessage, 'error');
  }

  const message =
    reminder.lastBackupAt === null
      ? 'Your lessons are only on this phone.'
      : `Lessons logged since ${formatDate(toDate(reminder.lastBackupAt))} are only on this phone.`;
  return (
    <Notice tone="warning" icon="archive-outline" title="Time for a backup" message={message}>
      <Button label="Back up" variant="plain" onPress={() => router.navigate('/backup')} />
      <Button label="Remind me later" variant="plain" onPress={handleDismiss} />
    </Notice>
  );
}
