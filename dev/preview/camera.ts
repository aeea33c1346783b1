import type { CameraAdapter } from '@/device/camera/types';

export const previewCamera: CameraAdapter = {};
