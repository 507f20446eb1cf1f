import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { useThemeName } from '../../contexts/ThemeContext';
import type { Colors } from './colors';
import { OverlayBackground } from './Overlay';
import { FONTS, useColors } from './theme';

function buildPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.outline,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

/** Applies the app's colors and fonts to Paper, the navigator and the status bar. */
export function LibraryThemeProvider({ children }: PropsWithChildren) {
  const isDark = useThemeName() === 'dark';
  const colors = useColors();
  const paperTheme = useMemo(() => buildPaperTheme(colors, isDark), [colors, isDark]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>
        <OverlayBackground>{children}</OverlayBackground>
      </PaperProvider>
    </NavigationThemeProvider>
  );
}
