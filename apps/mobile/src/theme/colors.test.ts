import { describe, expect, it } from 'vitest';

import { PALETTES } from './colors';

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_colorScheme, { colors, tones }) => {
  it('has a contrast ratio of at least 4.5 for every text and background pair', () => {
    const backgrounds = [
      colors.page,
      colors.surface,
      ...Object.values(tones).map(({ tint }) => tint),
    ];
    const pairs = [
      ...backgrounds.flatMap((background) =>
        [colors.text, colors.secondaryText, tones.primary.color].map((color) => [
          color,
          background,
        ]),
      ),
      ...Object.values(tones).flatMap(({ color, onColor, tint }) =>
        [colors.page, colors.surface, tint, onColor].map((background) => [color, background]),
      ),
      [colors.placeholder, colors.surface],
      [colors.placeholder, colors.page],
      [colors.inverseText, colors.inverseSurface],
      [colors.inversePrimary, colors.inverseSurface],
    ];

    expect(pairs.filter((pair) => getContrastRatio(...pair) < 4.5)).toEqual([]);
  });

  it('has a contrast ratio of at least 3 for the input outline', () => {
    expect(getContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
    expect(getContrastRatio(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
  });
});
