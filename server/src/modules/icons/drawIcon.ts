import { ICON_PROBLEMS } from '@muster/domain/objectTypes/iconFile';
import { limits } from '@muster/domain/limits';
import sharp from 'sharp';
import { invalid } from '../../refusals';

const ICON_PIXELS = 96;
const DRAWING_SECONDS = 5;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Keeps every other decoder away from the file, and a compressed SVG of unknown size too. */
function mayBePngOrSvg(content: Buffer): boolean {
  const isPng = content.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE);
  return isPng || content.toString().trimStart().startsWith('<');
}

/** Only pixels are kept. Drawn from memory, an SVG can load no file or address, and runs no script. */
export async function drawIcon(content: Buffer): Promise<Buffer> {
  if (content.length > limits.iconBytes) throw invalid({ file: ICON_PROBLEMS.size });
  if (!mayBePngOrSvg(content)) throw invalid({ file: ICON_PROBLEMS.format });
  try {
    return await sharp(content, { limitInputPixels: limits.imagePixels })
      .timeout({ seconds: DRAWING_SECONDS })
      .resize(ICON_PIXELS, ICON_PIXELS, { fit: 'contain', background: 'transparent' })
      .png()
      .toBuffer();
  } catch {
    throw invalid({ file: ICON_PROBLEMS.format });
  }
}
