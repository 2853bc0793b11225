import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// A device with no vibration motor refuses, which is nothing to tell the user about.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  light: () => quietly(impactAsync(ImpactFeedbackStyle.Light)),
  medium: () => quietly(impactAsync(ImpactFeedbackStyle.Medium)),
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
};
