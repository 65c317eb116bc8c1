import { createContext, use } from 'react';

import { type ColorScheme, type Palette, PALETTES, type Tone } from './colors';
import { RADII, SIZES, SPACING } from './metrics';
import { TYPOGRAPHY } from './typography';

export interface Theme extends Palette {
  colorScheme: ColorScheme;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
  typography: typeof TYPOGRAPHY;
}

function createTheme(colorScheme: ColorScheme): Theme {
  return {
    ...PALETTES[colorScheme],
    colorScheme,
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    typography: TYPOGRAPHY,
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The color of text or an icon. `onFill` is for content on a fill of any tone's color. */
export type ContentColor = Tone | 'text' | 'secondary' | 'onFill';

export function resolveContentColor({ colors, tones }: Theme, color: ContentColor): string {
  if (color === 'text') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  return color === 'onFill' ? tones.primary.onColor : tones[color].color;
}
