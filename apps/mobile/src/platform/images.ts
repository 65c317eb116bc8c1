export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhotos {
  /** JPEG files with a long edge of at most 1600 px; empty when the user cancelled. */
  photos: Uint8Array[];
  /** Selected files that could not be decoded as images. */
  unreadableCount: number;
  /** Selected files beyond `maxCount`. */
  excessCount: number;
}

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhotos | 'permissionDenied'>;
  /** The result of a pick during which Android destroyed the activity. */
  recoverPendingPhotos(): Promise<Uint8Array[]>;
  /** A PNG sized for a document header; null on cancel. May reject with UnreadableImageError. */
  pickLogo(): Promise<Uint8Array | null>;
}

export interface ImageResizer {
  /** Re-encodes the image at `uri` as JPEG within `maxEdge` pixels. It never enlarges. */
  resizePhoto(uri: string, options: { maxEdge: number; quality: number }): Promise<Uint8Array>;
}

export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
  readonly code = 'image_unreadable';

  constructor(uri: string, cause: unknown) {
    super(`uri ${uri} cannot be decoded as an image`, { cause });
  }
}
