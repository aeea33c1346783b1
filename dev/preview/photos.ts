import { PHOTO_EDGE_PIXELS, PHOTO_TYPE } from '@muster/domain/objects/attachment';
import type { PhotosAdapter } from '@/device/photos/types';
import { chooseFile } from './chooseFile';

async function toJpeg(original: Blob): Promise<Blob> {
  const image = await createImageBitmap(original);
  const scale = Math.min(1, PHOTO_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: PHOTO_TYPE });
}

/** The file dialog stands in for both the camera and the library. */
export const previewPhotos: PhotosAdapter = {
  requestCamera: async () => 'granted',
  recover: async () => null,
  async pick() {
    const file = await chooseFile(['image/*']);
    if (!file) return null;
    return { uri: URL.createObjectURL(await toJpeg(file)), name: 'photo.jpg', type: PHOTO_TYPE };
  },
};
