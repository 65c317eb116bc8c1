import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

/** `colors` is not spread from Paper's defaults, so a role that is left out fails to compile. */
export function createPaperTheme({ colorScheme, colors, tones, typography }: Theme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { primary, error, neutral } = tones;
  return {
    ...baseTheme,
    // The calendar sets its days in bodySmall.
    fonts: { ...baseTheme.fonts, bodySmall: { ...baseTheme.fonts.bodySmall, ...typography.body } },
    colors: {
      primary: primary.color,
      onPrimary: primary.onColor,
      primaryContainer: primary.tint,
      onPrimaryContainer: primary.color,
      secondary: primary.color,
      onSecondary: primary.onColor,
      secondaryContainer: primary.tint,
      onSecondaryContainer: primary.color,
      tertiary: primary.color,
      onTertiary: primary.onColor,
      tertiaryContainer: primary.tint,
      onTertiaryContainer: primary.color,
      error: error.color,
      onError: error.onColor,
      errorContainer: error.tint,
      onErrorContainer: error.color,
      background: colors.surface,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: neutral.tint,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: neutral.tint,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseText,
      inversePrimary: colors.inversePrimary,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      backdrop: `${colors.backdrop}80`,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ colorScheme, colors, tones }: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.primary.color,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: tones.error.color,
    },
  };
}
