import type { NotificationsAdapter } from '@/device/notifications/types';

export const previewNotifications: NotificationsAdapter = {
  async createChannels() {},
  checkPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getPushDevice: async () => null,
  show: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
  async schedule() {},
  async unschedule() {},
  async dismiss() {},
  async dismissAll() {},
  onTap: () => () => {},
};
