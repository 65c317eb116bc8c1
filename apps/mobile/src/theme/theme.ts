import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Palette, PALETTES, type Tone } from './colors';
import { RADII, SIZES, SPACING } from './metrics';
import { TYPOGRAPHY } from './typography';

/** The color of text or an icon. `onFill` is for content on a fill of any tone's color. */
export type ContentColor = Tone | 'text' | 'secondary' | 'onFill';

export interface Theme extends Palette {
  colorScheme: ColorScheme;
  /** A style sheet, because react-native-web converts an inline style again at each render. */
  contentStyles: Record<ContentColor, { color: string }>;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
  typography: typeof TYPOGRAPHY;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const { colors, tones, shadows } = PALETTES[colorScheme];
  return {
    colorScheme,
    colors,
    tones,
    shadows,
    contentStyles: StyleSheet.create({
      text: { color: colors.text },
      secondary: { color: colors.secondaryText },
      onFill: { color: tones.primary.onColor },
      primary: { color: tones.primary.color },
      warning: { color: tones.warning.color },
      success: { color: tones.success.color },
      error: { color: tones.error.color },
      neutral: { color: tones.neutral.color },
    }),
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    typography: StyleSheet.create(TYPOGRAPHY),
  };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
