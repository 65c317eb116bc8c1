import { z } from 'zod';

const JPEG_FORMAT = {
  extension: 'jpg',
  mimeType: 'image/jpeg',
  magicBytes: [0xff, 0xd8, 0xff],
} as const;
const PNG_FORMAT = {
  extension: 'png',
  mimeType: 'image/png',
  magicBytes: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
} as const;

export const MEDIA_KINDS = ['photos', 'signatures', 'logos'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_FORMATS = { photos: JPEG_FORMAT, signatures: PNG_FORMAT, logos: PNG_FORMAT };

export function hasMagicBytes(kind: MediaKind, bytes: Uint8Array): boolean {
  return MEDIA_FORMATS[kind].magicBytes.every((byte, index) => bytes[index] === byte);
}

/** The key names a file in rows, in the device's FileStore and in the server's MediaStore. */
export function buildMediaKey(kind: MediaKind, mediaId: string): string {
  return `${kind}/${mediaId}.${MEDIA_FORMATS[kind].extension}`;
}

export function parseMediaKey(mediaKey: string): { kind: MediaKind; mediaId: string } {
  const [kind, mediaId] = mediaKey.split(/[/.]/) as [MediaKind, string];
  return { kind, mediaId };
}

function createMediaKeySchema(kind: MediaKind): z.ZodString {
  const uuidPattern = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
  return z
    .string()
    .regex(new RegExp(`^${kind}/${uuidPattern}\\.${MEDIA_FORMATS[kind].extension}$`));
}

export const signatureKeySchema = createMediaKeySchema('signatures');
export const logoKeySchema = createMediaKeySchema('logos');
