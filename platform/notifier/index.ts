import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/locales/i18n';
import type { NotificationCentre } from './types';

const CHANNEL = 'collections';

/** Android shows neither its permission prompt nor a notification until a channel exists. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('collections.notice.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const notifier: NotificationCentre = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async askPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  openSettings: () => void openSettings(),
  async notify(title, body, collectionId) {
    if (!(await notifier.isAllowed())) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { collectionId } },
      trigger: { channelId: CHANNEL },
    });
  },
  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const id = response?.notification.request.content.data?.collectionId;
      if (typeof id !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(id);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
