import type { PhotosAdapter } from './types';

export const nativePhotos: PhotosAdapter = {};
