import type { NotificationCentre } from './types';

const listeners = new Set<(collectionId: string) => void>();

// A phone's browser has no notifications for a page, and freezes a hidden tab anyway.
const isOffered = () => 'Notification' in window && !/Android/.test(navigator.userAgent);

export const notifier: NotificationCentre = {
  isAllowed: async () => isOffered() && Notification.permission === 'granted',
  askPermission: async () => isOffered() && (await Notification.requestPermission()) === 'granted',
  async notify(title, body, collectionId) {
    if (!(await notifier.isAllowed())) return;
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      if (collectionId) listeners.forEach((listener) => listener(collectionId));
    };
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
