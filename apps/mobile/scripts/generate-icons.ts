/** Renders every icon from the owl mark. The outputs are committed; run it after changing the mark. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import appConfig from '../app.json';
import { OWL_MARK_PATH, OWL_MARK_VIEW_BOX } from '../src/theme/owl-mark';

interface IconSpecification {
  outputPath: string;
  size: number;
  /** Width of the mark as a percentage of the icon. */
  markPercent: number;
  /** The operating system masks `square` icons itself. */
  background: 'square' | 'rounded' | 'none';
}

const ICONS: IconSpecification[] = [
  { outputPath: 'assets/icon.png', size: 1024, markPercent: 70, background: 'square' },
  // Android shows only a central circle of 61% of an adaptive icon for certain.
  { outputPath: 'assets/adaptive-icon.png', size: 1024, markPercent: 46, background: 'none' },
  { outputPath: 'assets/splash-icon.png', size: 1024, markPercent: 100, background: 'none' },
  { outputPath: 'assets/favicon.png', size: 48, markPercent: 86, background: 'rounded' },
  { outputPath: 'public/icons/icon.svg', size: 96, markPercent: 86, background: 'rounded' },
  { outputPath: 'public/icons/icon-192.png', size: 192, markPercent: 72, background: 'rounded' },
  { outputPath: 'public/icons/icon-512.png', size: 512, markPercent: 72, background: 'rounded' },
  { outputPath: 'public/icons/maskable-512.png', size: 512, markPercent: 60, background: 'square' },
  { outputPath: 'public/icons/apple-touch.png', size: 180, markPercent: 70, background: 'square' },
];

function renderIconSvg({ size, markPercent, background }: IconSpecification): string {
  const fill = background === 'none' ? 'none' : appConfig.expo.primaryColor;
  const offset = (100 - markPercent) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${background === 'rounded' ? 22 : 0}" fill="${fill}"/>
  <svg x="${offset}" y="${offset}" width="${markPercent}" height="${markPercent}" viewBox="${OWL_MARK_VIEW_BOX}">
    <path fill="white" fill-rule="evenodd" d="${OWL_MARK_PATH}"/>
  </svg>
</svg>
`;
}

async function writeIcon(icon: IconSpecification): Promise<void> {
  const outputPath = path.join(__dirname, '..', icon.outputPath);
  const svg = renderIconSvg(icon);
  if (outputPath.endsWith('.svg')) return writeFile(outputPath, svg);
  const image = sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
  // The App Store refuses an icon with an alpha channel.
  await (icon.background === 'square' ? image.removeAlpha() : image).toFile(outputPath);
}

void Promise.all(ICONS.map(writeIcon));
