import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
} from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useLocale } from '../hooks/useLocale';
import { createPaperTheme } from '../theme/library-themes';
import { ThemeContext, THEMES } from '../theme/theme';
import type { IconName } from '../types/icon';
import { IconFontProvider } from './IconFontProvider';
import { usePreferences } from './PreferencesProvider';

// Paper's default icon has the role img without a name, which assistive technology reports.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = usePreferences().preferences.theme;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemColorScheme : preference];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const locale = useLocale();

  // Scroll bars, system dialogs and screen readers follow these, not the React tree.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      return;
    }
    const root = document.documentElement;
    root.lang = locale;
    root.style.colorScheme = theme.colorScheme;
    root.style.backgroundColor = theme.colors.page;
  }, [preference, theme, locale]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <IconFontProvider>{children}</IconFontProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
