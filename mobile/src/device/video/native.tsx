import type { VideoAdapter } from './types';

export const nativeVideo: VideoAdapter = {};
