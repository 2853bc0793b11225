import { systemEvent } from '../appProcess';
import { createPermission } from './permission';

export const notificationPermission = createPermission();

/** The requests that the system has shown, oldest first. */
export const shownNotifications = [];

const taps = systemEvent();
let lastTap;
beforeEach(() => {
  shownNotifications.length = 0;
  lastTap = null;
});

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export function tapNotification(request) {
  lastTap = {
    actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
    notification: { date: Date.now(), request },
  };
  taps.emit(lastTap);
}

export async function scheduleNotificationAsync(request) {
  const { identifier = String(shownNotifications.length) } = request;
  if (notificationPermission.status === 'granted')
    shownNotifications.push({ ...request, identifier });
  return identifier;
}

export const AndroidImportance = { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const getPermissionsAsync = notificationPermission.get;
export const requestPermissionsAsync = notificationPermission.request;
export const setNotificationChannelAsync = async (id, channel) => ({ id, ...channel });
export const addNotificationResponseReceivedListener = taps.addListener;
export const getLastNotificationResponse = () => lastTap;
export const clearLastNotificationResponse = () => void (lastTap = null);
