import type { CameraAdapter } from './types';

export const nativeCamera: CameraAdapter = {};
