import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, type Palette, PALETTES, type Tone } from './colors';
import { RADII, SIZES, SPACING } from './metrics';
import { TYPOGRAPHY } from './typography';

/** The color of text or an icon. `onFill` is for content on a fill of any tone's color. */
export type ContentColor = Tone | 'text' | 'secondary' | 'onFill';

type BackgroundStyles = Record<Tone, { backgroundColor: string }>;

export interface Theme extends Palette {
  colorScheme: ColorScheme;
  /** Style sheets, because react-native-web converts an inline style again at each render. */
  contentStyles: Record<ContentColor, { color: string }>;
  fillStyles: BackgroundStyles;
  tintStyles: BackgroundStyles;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
  typography: typeof TYPOGRAPHY;
}

function createBackgroundStyles(
  tones: Palette['tones'],
  shade: 'color' | 'tint',
): BackgroundStyles {
  const entries = Object.entries(tones).map(([tone, shades]) => [
    tone,
    { backgroundColor: shades[shade] },
  ]);
  return StyleSheet.create(Object.fromEntries(entries) as BackgroundStyles);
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
    fillStyles: createBackgroundStyles(tones, 'color'),
    tintStyles: createBackgroundStyles(tones, 'tint'),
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
