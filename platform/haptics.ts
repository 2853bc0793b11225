import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { quietly } from '@/lib/quietly';

// A device with no vibration motor refuses, which is nothing to tell the user about.
export const haptics = {
  light: () => quietly(impactAsync(ImpactFeedbackStyle.Light)),
  medium: () => quietly(impactAsync(ImpactFeedbackStyle.Medium)),
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
};
