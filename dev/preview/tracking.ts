import type { TrackingAdapter } from '@/device/tracking/types';

/** A page has no background task. It is warned by the fixes that it gets while open. */
export const previewTracking: TrackingAdapter = {
  defineTask() {},
  async start() {},
  async stop() {},
  checkPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};
