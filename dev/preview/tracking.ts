import type { TrackingAdapter } from '@/device/tracking/types';

export const previewTracking: TrackingAdapter = {};
