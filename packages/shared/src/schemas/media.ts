import { z } from 'zod';

export const MEDIA_FORMATS = {
  photos: { extension: 'jpg', mimeType: 'image/jpeg' },
  signatures: { extension: 'png', mimeType: 'image/png' },
  logos: { extension: 'png', mimeType: 'image/png' },
} as const;

export type MediaKind = keyof typeof MEDIA_FORMATS;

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
