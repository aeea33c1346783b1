import type { VideoAdapter } from '@/device/video/types';

export const previewVideo: VideoAdapter = {};
