import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;
const MIN_FREE_BYTES = 5_000_000;

/** Writes an upright JPEG of the image, without its EXIF data, to the cache directory. */
export async function compressPhoto(sourceUri: string): Promise<File> {
  // On a full disk Android writes a truncated JPEG and reports success.
  if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
    throw new Error(`ENOSPC (No space left on device): a photo needs ${MIN_FREE_BYTES} free bytes`);
  }

  // The decoder applies the EXIF rotation and only ever scales down to these bounds.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_SIDE_PX,
    maxHeight: MAX_SIDE_PX,
  });
  const bitmap = await context.renderAsync().finally(() => context.release());
  const { uri } = await bitmap
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => bitmap.release());

  return new File(uri);
}
