import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationData, Notifier } from '../dependencies';
import { i18n } from '../i18n';
import { convertPermission } from './permission';

const CHANNEL_ID = 'updates';

/** Local notifications only. No push token is ever requested, so no vendor is contacted. */
export function createNotifier(): Notifier {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  i18n.on('languageChanged', () => void renameChannel());

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannelIfMissing();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async showNotification({ id, title, body, data }) {
      await createChannelIfMissing();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    dismissNotification: Notifications.dismissNotificationAsync,
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as NotificationData);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app can precede the subscription.
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

async function createChannelIfMissing(): Promise<void> {
  if (Platform.OS === 'android' && !(await Notifications.getNotificationChannelAsync(CHANNEL_ID))) {
    await saveChannel();
  }
}

/** Also corrects a channel that the background task created, which runs in English. */
async function renameChannel(): Promise<void> {
  if (Platform.OS === 'android' && (await Notifications.getNotificationChannelAsync(CHANNEL_ID))) {
    await saveChannel();
  }
}

async function saveChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
