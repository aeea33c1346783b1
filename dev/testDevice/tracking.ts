import type { TrackingAdapter } from '@/device/tracking/types';

export type TestTracking = TrackingAdapter;

export function createTestTracking(_location: object): TestTracking {
  return {};
}
