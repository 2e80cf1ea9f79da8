import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { logError } from '../domain/errors';

export const haptics = {
  notifySuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch((error) =>
      logError('Haptics', error),
    );
  },
};
