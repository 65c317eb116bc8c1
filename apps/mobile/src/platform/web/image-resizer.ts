import { fitImageSize, type ImageEncoding } from '../image-encoding';
import { type ImageResizer, UnreadableImageError } from '../images';

/** Re-encoding also applies the EXIF orientation and drops the location tags. */
export async function encodeImage(
  uri: string,
  { format, maxEdge, quality }: ImageEncoding,
): Promise<Uint8Array> {
  const image = new Image();
  image.src = uri;
  await image.decode().catch((error: unknown) => {
    throw new UnreadableImageError(uri, error);
  });

  const { width, height } = fitImageSize(image, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`no 2d context for a ${width}x${height} canvas`);
  if (format === 'jpeg') {
    // JPEG has no alpha channel, and transparent pixels would turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export const imageResizer: ImageResizer = {
  resizePhoto: (uri, options) => encodeImage(uri, { ...options, format: 'jpeg' }),
};
