import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../device';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  triggerFeedback(type) {
    void (type === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[type]));
  },
};
