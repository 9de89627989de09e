import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createTaskQueue } from '@/lib/taskQueue';
import type { NotificationService, ScheduledNotification } from '@/services/notifications.service';

const CHANNEL_ID = 'daily';

async function scheduleNotifications(notifications: ScheduledNotification[]): Promise<void> {
  for (const { id, instant, title, body, profileId } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { profileId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: instant,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: (profileId: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null) => {
    const profileId = response?.notification.request.content.data?.profileId;
    if (typeof profileId !== 'string') return;
    // The next subscriber would otherwise receive the same response.
    Notifications.clearLastNotificationResponse();
    listener(profileId);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createExpoNotifications(): NotificationService {
  // Without a handler, a notification that is due in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const enqueueTask = createTaskQueue();

  return {
    registerChannel: async (channelName) => {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    openSystemSettings: () => Linking.openSettings(),
    replaceSchedule: (notifications) =>
      enqueueTask(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await scheduleNotifications(notifications);
      }),
    extendSchedule: (notifications) => enqueueTask(() => scheduleNotifications(notifications)),
    subscribeToTaps,
  };
}
