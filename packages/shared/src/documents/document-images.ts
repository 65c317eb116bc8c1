import { fromByteArray } from 'base64-js';

import { MEDIA_FORMATS, type MediaKind, parseMediaKey } from '../schemas/media';

/** Image URI by media key; null when the bytes are not available. */
export type DocumentImages = Record<string, string | null>;

interface PhotoEncoding {
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

interface SourceImage {
  bytes: Uint8Array;
  encodeJpeg(encoding: PhotoEncoding): Promise<Uint8Array>;
}

// A PDF embeds JPEG bytes unchanged, so ten photos of this size keep a proof under 2 MB.
const MAX_PHOTO_BYTES = 140_000;
const PHOTO_ENCODINGS: PhotoEncoding[] = [
  { maxEdge: 960, quality: 0.7 },
  { maxEdge: 720, quality: 0.6 },
  { maxEdge: 480, quality: 0.5 },
];

export function listUnavailableMediaKeys(images: DocumentImages, ...kinds: MediaKind[]): string[] {
  return Object.keys(images).filter(
    (mediaKey) => !images[mediaKey] && kinds.includes(parseMediaKey(mediaKey).kind),
  );
}

async function compressPhoto(image: SourceImage): Promise<Uint8Array> {
  let bytes = image.bytes;
  for (const encoding of PHOTO_ENCODINGS) {
    bytes = await image.encodeJpeg(encoding);
    if (bytes.length <= MAX_PHOTO_BYTES) break;
  }
  return bytes;
}

/** A data URI of the image; a photo is first reduced to its printed size. */
export async function embedImage(mediaKey: string, image: SourceImage): Promise<string> {
  const { kind } = parseMediaKey(mediaKey);
  const bytes = kind === 'photos' ? await compressPhoto(image) : image.bytes;
  return `data:${MEDIA_FORMATS[kind].mimeType};base64,${fromByteArray(bytes)}`;
}

export async function loadDocumentImages(
  mediaKeys: string[],
  loadImageUri: (mediaKey: string) => Promise<string | null>,
): Promise<DocumentImages> {
  const entries = mediaKeys.map(async (key) => [key, await loadImageUri(key)] as const);
  return Object.fromEntries(await Promise.all(entries));
}
