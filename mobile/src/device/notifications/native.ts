import type { NotificationsAdapter } from './types';

export const nativeNotifications: NotificationsAdapter = {};
