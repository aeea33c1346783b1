import type { PhotosAdapter } from '@/device/photos/types';

export type TestPhotos = PhotosAdapter;

export function createTestPhotos(_files: object): TestPhotos {
  return {};
}
