import { PHOTO_EDGE_PIXELS, PHOTO_TYPE } from '@muster/domain/objects/attachment';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { LocalFile } from '../files/types';
import { toPermission } from '../permission';
import type { PhotosAdapter } from './types';

const JPEG_QUALITY = 0.8;

// The picker's copy may be HEIC, and may say where it was taken. Drawing it anew ends both.
async function toCleanJpeg({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  if (!assets?.[0]) return null;
  const { uri, width, height } = assets[0];
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_EDGE_PIXELS) {
    editing.resize(width > height ? { width: PHOTO_EDGE_PIXELS } : { height: PHOTO_EDGE_PIXELS });
  }
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  editing.release();
  new File(uri).delete();
  return { uri: saved.uri, name: 'photo.jpg', type: PHOTO_TYPE };
}

export const nativePhotos: PhotosAdapter = {
  requestCamera: async () => toPermission(await requestCameraPermissionsAsync()),

  async pick(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return toCleanJpeg(await launch({ mediaTypes: ['images'] }));
  },

  async recover() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? toCleanJpeg(pending) : null;
  },
};
