import { createContext, useContext, type PropsWithChildren } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { Preference } from '../services/storage/preferences';
import { usePreference } from './usePreference';

export type ThemeName = 'light' | 'dark';

export const THEME_PREFERENCE: Preference<ThemeName | 'system'> = {
  key: 'theme',
  defaultValue: 'system',
};

/** The default serves the error boundary, which is outside the provider. */
const ThemeContext = createContext<ThemeName>(
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
);

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferredTheme] = usePreference(THEME_PREFERENCE);
  return (
    <ThemeContext.Provider value={preferredTheme === 'system' ? systemTheme : preferredTheme}>
      {children}
    </ThemeContext.Provider>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}
