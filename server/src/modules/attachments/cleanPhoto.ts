import { limits } from '@muster/domain/limits';
import { PHOTO_EDGE_PIXELS } from '@muster/domain/objects/attachment';
import sharp from 'sharp';
import { invalid } from '../../refusals';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

function refuseUnreadable(): never {
  throw invalid({ file: 'Use a JPEG, PNG or WebP photo.' });
}

/** Redraws an upload as an upright JPEG of bounded size, without any of its metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  // This reads only the header, so nothing is decoded before its size is known.
  const header = sharp(upload, { limitInputPixels: false }).metadata();
  const { format, width, height } = await header.catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > limits.imagePixels) {
    throw invalid({ file: 'A photo has at most 100 megapixels.' });
  }

  return sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
}
