import { removeAccents } from '../formats/search-text';
import type { DocumentImages } from './document-images';
import type { MarginSource } from './page-format';

const MAX_NAME_SEGMENT_LENGTH = 60;

/** What the preview, the phone's print engine and the server's Chromium all render. */
export interface PrintableDocument {
  /** The file name without its extension, such as `Certificado-OS-128-Padaria-Central`. */
  name: string;
  /** The keys that `images` must have. */
  mediaKeys: string[];
  renderHtml(images: DocumentImages, marginSource: MarginSource): string;
}

/** Joins the ASCII words of `segments` with hyphens, which is safe in any file system and header. */
export function buildDocumentName(...segments: string[]): string {
  return segments
    .map((segment) => removeAccents(segment).replace(/['’]/g, '').slice(0, MAX_NAME_SEGMENT_LENGTH))
    .flatMap((segment) => segment.match(/[a-z0-9]+/gi) ?? [])
    .join('-');
}
