import type { VideoAdapter } from '@/device/video/types';

export type TestVideo = VideoAdapter;

export function createTestVideo(): TestVideo {
  return {};
}
