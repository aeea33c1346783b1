import type { TrackingAdapter } from './types';

export const nativeTracking: TrackingAdapter = {};
