import { StyleSheet } from 'react-native';

import type { ColorScheme } from './colors';
import { type Theme, useTheme } from './theme';

/** Returns a hook that gives the style sheet for the current theme, built once per color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByColorScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByColorScheme[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
