import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from './error-log';
import type { FeedbackKind, HapticsService } from './services';

const FEEDBACK_TYPES: Record<FeedbackKind, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: HapticsService = {
  playFeedback(kind) {
    notificationAsync(FEEDBACK_TYPES[kind]).catch(logError);
  },
};
