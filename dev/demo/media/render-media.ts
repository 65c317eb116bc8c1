import sharp from 'sharp';

import { drawLogo } from './logo-drawing';
import { PHOTO_DRAWINGS, type PhotoKey } from './photo-drawings';
import { drawSignature } from './signature-drawing';

// End-to-end tests seed many copies in one process, and rasterizing is the slowest step.
const imagesBySvg = new Map<string, Promise<Uint8Array>>();

function rasterizeSvg(svg: string, format: 'png' | 'jpeg'): Promise<Uint8Array> {
  const image = imagesBySvg.get(svg) ?? sharp(Buffer.from(svg)).toFormat(format).toBuffer();
  imagesBySvg.set(svg, image);
  return image;
}

export function renderSignature(signerName: string): Promise<Uint8Array> {
  return rasterizeSvg(drawSignature(signerName), 'png');
}

export function renderLogo(): Promise<Uint8Array> {
  return rasterizeSvg(drawLogo(), 'png');
}

export function renderPhoto(photoKey: PhotoKey): Promise<Uint8Array> {
  return rasterizeSvg(PHOTO_DRAWINGS[photoKey].svg, 'jpeg');
}
