import sharp from 'sharp';

import { MAX_MEDIA_PIXELS } from '@suindara/shared/schemas/limits';
import { hasMagicBytes, MEDIA_FORMATS, type MediaKind } from '@suindara/shared/schemas/media';

import { AppError } from '../../errors/app-error';
import { runImagePipeline } from '../image-pipeline';

/** Decodes every pixel, because a truncated file has a valid header. */
export async function verifyImage(kind: MediaKind, bytes: Uint8Array): Promise<void> {
  const { mimeType } = MEDIA_FORMATS[kind];
  // Checked first, so that an upload never reaches sharp's decoders of other formats.
  if (!hasMagicBytes(kind, bytes)) {
    throw new AppError('invalid_media', `the body is not ${mimeType}`);
  }
  const pipeline = sharp(bytes, { limitInputPixels: MAX_MEDIA_PIXELS, failOn: 'error' })
    .resize(1, 1, { fit: 'fill' })
    .raw();
  await runImagePipeline(pipeline).catch((cause: unknown) => {
    throw new AppError(
      'invalid_media',
      `the body is damaged ${mimeType} or exceeds MAX_MEDIA_PIXELS (${MAX_MEDIA_PIXELS})`,
      { cause },
    );
  });
}
