import type { LocalFile } from '@/device/files/types';
import type { Permission } from '@/device/permission';
import type { PhotosAdapter } from '@/device/photos/types';
import { tinyJpeg } from '../testing/uploads';
import type { TestFiles } from './files';

export interface TestPhotos extends PhotosAdapter {
  cameraPermission: Permission;
  /** The next photo never reaches the app, but waits for `recover`, as after a kill on Android. */
  outliveTheApp: () => void;
}

/** Each pick gives a small JPEG. */
export function createTestPhotos(files: TestFiles): TestPhotos {
  const pending: LocalFile[] = [];
  let outlivesTheApp = false;

  const photos: TestPhotos = {
    cameraPermission: 'granted',
    outliveTheApp: () => void (outlivesTheApp = true),
    requestCamera: async () => photos.cameraPermission,
    recover: async () => pending.shift() ?? null,
    async pick() {
      const photo = files.put({ name: 'photo.jpg', type: 'image/jpeg', content: tinyJpeg });
      if (!outlivesTheApp) return photo;
      outlivesTheApp = false;
      pending.push(photo);
      return null;
    },
  };
  return photos;
}
