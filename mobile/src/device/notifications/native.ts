import { channelOf, channels, pushDataSchema, type PushData } from '@muster/domain/alerts/push';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@muster/domain/time';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { toPermission } from '../permission';
import type { LocalNotification, NotificationsAdapter } from './types';

const URGENT_VIBRATION_MS = [0, 600, 200, 600, 200, 600];
const REMIND_EVERY_MS = 4 * HOUR_MS;

function dataOf({ request }: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

function isPush({ request: { identifier, trigger } }: Notifications.Notification): boolean {
  // In Android's tray, a push that Firebase drew is known only by this prefix.
  if (identifier.startsWith('expo-notifications://foreign_notifications')) return true;
  return !!trigger && 'type' in trigger && trigger.type === 'push';
}

function ageOf({ date }: Notifications.Notification): number {
  // iOS gives seconds, and Android milliseconds.
  return Math.abs(Date.now() - (Platform.OS === 'ios' ? date * SECOND_MS : date));
}

async function wasJustPushed({ title, data }: LocalNotification): Promise<boolean> {
  const tray = await Notifications.getPresentedNotificationsAsync().catch(() => []);
  return tray
    .filter((each) => isPush(each) && ageOf(each) < MINUTE_MS)
    .some(
      ({ request }) => request.identifier.includes(data.tag) && request.content.title === title,
    );
}

function contentOf({
  title,
  body,
  data,
}: LocalNotification): Notifications.NotificationContentInput {
  const interruptionLevel = data.urgent ? 'timeSensitive' : 'active';
  return { title, body, data, sound: true, interruptionLevel };
}

/**
 * In front, the push of a warning adds nothing to the phone's own notification. That one keeps its
 * banner, as an iPhone's camera or document viewer may be covering the warning that the app draws.
 */
async function handleNotification(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isPushedWarning = isPush(notification) && dataOf(notification)?.alertKind === 'proximity';
  const isShown = !isPushedWarning || AppState.currentState !== 'active';
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

Notifications.setNotificationHandler({ handleNotification });

async function isUrgentChannelSilent(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channels.urgent);
  if (!channel) return false;
  return channel.sound === null || channel.importance < Notifications.AndroidImportance.DEFAULT;
}

async function scheduleAs(
  identifier: string,
  notification: LocalNotification,
  { afterMs, repeats }: { afterMs: number; repeats: boolean },
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: contentOf(notification),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: afterMs / SECOND_MS,
      repeats,
      channelId: channelOf(notification.data),
    },
  });
}

const reminderOf = (tag: string): string => `${tag}-reminder`;

/** Android drops a notification that fell due while the phone was off, unless it repeats. */
async function scheduleReminder(notification: LocalNotification): Promise<void> {
  const identifier = reminderOf(notification.data.tag);
  await Notifications.dismissNotificationAsync(identifier);
  await scheduleAs(identifier, notification, { afterMs: REMIND_EVERY_MS, repeats: true });
}

export const nativeNotifications: NotificationsAdapter = {
  async createChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(channels.urgent, {
      name: names.urgent,
      importance: Notifications.AndroidImportance.MAX,
      // Where the phone honours it, an alarm sounds even with the ringer off.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: URGENT_VIBRATION_MS,
    });
    await Notifications.setNotificationChannelAsync(channels.ordinary, {
      name: names.ordinary,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async checkPermission() {
    const answer = await Notifications.getPermissionsAsync();
    if (!answer.granted) return toPermission(answer);
    const isSilent = answer.ios?.allowsSound === false || (await isUrgentChannelSilent());
    return isSilent ? 'denied' : 'granted';
  },

  async requestPermission() {
    // By default iOS is asked for a badge too, which Muster never sets.
    const ios = { allowAlert: true, allowSound: true };
    return toPermission(await Notifications.requestPermissionsAsync({ ios }));
  },

  // It rejects without Google's services, or in a build without google-services.json.
  getPushDevice: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => ({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' }),
      () => null,
    ),

  async show(notification) {
    const { data } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: data.tag,
      content: { ...contentOf(notification), sound: !(await wasJustPushed(notification)) },
      trigger: Platform.OS === 'android' ? { channelId: channelOf(data) } : null,
    });
  },

  async schedule(notification, afterMs) {
    await scheduleAs(notification.data.tag, notification, { afterMs, repeats: false });
    if (Platform.OS === 'android') await scheduleReminder(notification);
  },

  async unschedule(tag) {
    await Notifications.cancelScheduledNotificationAsync(tag);
    await Notifications.cancelScheduledNotificationAsync(reminderOf(tag));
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
