import type { NotificationsAdapter } from '@/device/notifications/types';

export type TestNotifications = NotificationsAdapter;

export function createTestNotifications(): TestNotifications {
  return {};
}
