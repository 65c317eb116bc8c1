import { type PickedPhotos, UnreadableImageError } from './images';

interface ImageSize {
  width: number;
  height: number;
}

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  maxEdge: number;
  /** From 0 to 1; PNG ignores it. */
  quality: number;
}

const PHOTO_ENCODING: ImageEncoding = { format: 'jpeg', maxEdge: 1600, quality: 0.75 };
/** 600 px prints a 50 mm logo at 300 dpi. */
export const LOGO_ENCODING: ImageEncoding = { format: 'png', maxEdge: 600, quality: 1 };

/** Scales the long edge down to `maxEdge`, keeping the aspect ratio. It never enlarges. */
export function fitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Encodes one file at a time, because a decoded camera image takes about 50 MB of memory. */
export async function encodePhotos<Source>(
  sources: readonly Source[],
  maxCount: number,
  encodeImage: (source: Source, encoding: ImageEncoding) => Promise<Uint8Array>,
): Promise<PickedPhotos> {
  const result: PickedPhotos = { photos: [], unreadableCount: 0, excessCount: 0 };
  for (const source of sources) {
    if (result.photos.length >= maxCount) {
      result.excessCount += 1;
      continue;
    }
    try {
      result.photos.push(await encodeImage(source, PHOTO_ENCODING));
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
      result.unreadableCount += 1;
    }
  }
  return result;
}
