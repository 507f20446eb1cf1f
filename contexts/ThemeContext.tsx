import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import type { Preference } from '../services/storage/preferences';
import { usePreference } from './usePreference';

export type ThemeName = 'light' | 'dark';

export const THEME_PREFERENCE: Preference<ThemeName | 'system'> = {
  key: 'theme',
  defaultValue: 'system',
};

const ThemeContext = createContext<ThemeName>('light');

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
