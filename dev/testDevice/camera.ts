import type { CameraAdapter } from '@/device/camera/types';

export type TestCamera = CameraAdapter;

export function createTestCamera(): TestCamera {
  return {};
}
