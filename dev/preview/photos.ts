import type { PhotosAdapter } from '@/device/photos/types';

export const previewPhotos: PhotosAdapter = {};
