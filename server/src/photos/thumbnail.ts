import sharp from 'sharp';
import { ApiException } from '../errors/api-exception.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_PIXEL_COUNT = 4096 * 4096;
const THUMBNAIL_SIZE_PX = 320;

// Each image is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

/** Decodes the whole image, so it also rejects a truncated file, which reading the header does not. */
export async function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  // Without this check sharp would also accept PNG, SVG and its other input formats.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiException('invalid_photo');
  }

  try {
    return await sharp(jpeg, { limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true })
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 70 })
      .toBuffer();
  } catch (error) {
    throw new ApiException('invalid_photo', `file cannot be decoded. ${String(error)}`);
  }
}
