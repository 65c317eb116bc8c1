import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { fitImageSize, type ImageEncoding } from '../image-encoding';
import { type ImageResizer, UnreadableImageError } from '../images';
import { consumeCacheFile } from './temporary-files';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Re-encoding also converts HEIC, applies the EXIF orientation and drops the location tags. */
export async function encodeImage(
  uri: string,
  { format, maxEdge, quality }: ImageEncoding,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  let originalImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    originalImage = await context.renderAsync().catch((error: unknown) => {
      throw new UnreadableImageError(uri, error);
    });
    resizedImage = await context.resize(fitImageSize(originalImage, maxEdge)).renderAsync();
    const output = await resizedImage.saveAsync({
      format: SAVE_FORMATS[format],
      compress: quality,
    });
    return await consumeCacheFile(output.uri);
  } finally {
    // The bitmaps are native memory, which the garbage collector would free too late.
    for (const sharedObject of [context, originalImage, resizedImage]) sharedObject?.release();
  }
}

export const imageResizer: ImageResizer = {
  resizePhoto: (uri, options) => encodeImage(uri, { ...options, format: 'jpeg' }),
};
