import type { NotificationsAdapter } from '@/device/notifications/types';

export const previewNotifications: NotificationsAdapter = {};
