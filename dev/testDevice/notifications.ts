import type { PushData } from '@muster/domain/alerts/push';
import { randomUUID } from 'node:crypto';
import type { LocalNotification, NotificationsAdapter } from '@/device/notifications/types';
import type { Permission } from '@/device/permission';

export interface TestNotifications extends NotificationsAdapter {
  permission: Permission;
  /** Every notification that has sounded, in order. */
  shown: LocalNotification[];
  /** Those that are still in the system's tray, by tag. */
  tray: Map<string, LocalNotification>;
  /** Those that the system holds for later, by tag. */
  scheduled: Map<string, LocalNotification & { dueAt: number }>;
  /** Taps a notification. If the app is not running, it learns of the tap as it starts. */
  tap: (data: PushData) => void;
}

export function createTestNotifications(): TestNotifications {
  const token = randomUUID();
  let listener: ((data: PushData) => void) | undefined;
  let unheardTap: PushData | undefined;

  const notifications: TestNotifications = {
    permission: 'granted',
    shown: [],
    tray: new Map(),
    scheduled: new Map(),
    async createChannels() {},
    checkPermission: async () => notifications.permission,
    requestPermission: async () => (notifications.permission = 'granted'),
    getPushDevice: async () => ({ token, platform: 'ios' }),
    async show(notification) {
      notifications.shown.push(notification);
      notifications.tray.set(notification.data.tag, notification);
    },
    async schedule(notification, afterMs) {
      const dueAt = Date.now() + afterMs;
      notifications.scheduled.set(notification.data.tag, { ...notification, dueAt });
    },
    unschedule: async (tag) => void notifications.scheduled.delete(tag),
    dismiss: async (tag) => void notifications.tray.delete(tag),
    dismissAll: async () => notifications.tray.clear(),
    onTap(given) {
      listener = given;
      if (unheardTap) notifications.tap(unheardTap);
      return () => (listener = undefined);
    },
    tap(data) {
      unheardTap = listener ? undefined : data;
      listener?.(data);
    },
  };
  return notifications;
}
