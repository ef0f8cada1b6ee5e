import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';

import { noticeTargetSchema, type Push } from '../push';

const CHANNEL_ID = 'reminders';

// Without a handler, a notice that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notice.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. A later call translates its name. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders:title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const devicePush: Push = {
  async requestPermission() {
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async schedule({ id, title, body, fireAt, target }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger:
        fireAt === null
          ? { channelId: CHANNEL_ID }
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: fireAt,
              channelId: CHANNEL_ID,
            },
    });
  },

  cancel: Notifications.cancelScheduledNotificationAsync,

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const { data: target } = noticeTargetSchema.safeParse(notification.request.content.data);
      if (target) {
        listener(target);
      }
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportTap(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
