import { channelOf, channels, pushDataSchema, type PushData } from '@muster/domain/alerts/push';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { toPermission } from '../permission';
import type { NotificationsAdapter } from './types';

const URGENT_VIBRATION_MS = [0, 600, 200, 600, 200, 600];

function dataOf({ request }: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

/** In front, the app draws a warning itself. Its own notification adds the sound, and a push nothing. */
async function handleNotification(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const { trigger } = notification.request;
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  const isOnScreen =
    dataOf(notification)?.alertKind === 'proximity' && AppState.currentState === 'active';
  const isHeard = !(isOnScreen && isPush);
  return {
    shouldShowBanner: !isOnScreen,
    shouldShowList: isHeard,
    shouldPlaySound: isHeard,
    shouldSetBadge: false,
  };
}

Notifications.setNotificationHandler({ handleNotification });

async function isUrgentChannelSilent(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channels.urgent);
  return channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT;
}

export const nativeNotifications: NotificationsAdapter = {
  async createChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(channels.urgent, {
      name: names.urgent,
      importance: Notifications.AndroidImportance.MAX,
      enableVibrate: true,
      vibrationPattern: URGENT_VIBRATION_MS,
    });
    await Notifications.setNotificationChannelAsync(channels.ordinary, {
      name: names.ordinary,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async checkPermission() {
    const permission = toPermission(await Notifications.getPermissionsAsync());
    return permission === 'granted' && (await isUrgentChannelSilent()) ? 'denied' : permission;
  },

  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  // It rejects without Google's services, or in a build without google-services.json.
  getPushDevice: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => ({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' }),
      () => null,
    ),

  async show({ title, body, data }) {
    const interruptionLevel = data.urgent ? 'timeSensitive' : 'active';
    await Notifications.scheduleNotificationAsync({
      identifier: data.tag,
      content: { title, body, data, sound: true, interruptionLevel },
      trigger: Platform.OS === 'android' ? { channelId: channelOf(data) } : null,
    });
  },

  dismiss: (tag) => Notifications.dismissNotificationAsync(tag),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const data = dataOf(response.notification);
      if (data) listener(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
