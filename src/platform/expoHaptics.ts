import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './interfaces';

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playFeedback(kind) {
    // Many tablets have no vibration motor, and no action depends on the feedback.
    FEEDBACK_PLAYERS[kind]().catch(() => undefined);
  },
};
