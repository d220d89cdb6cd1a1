import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { usePreferences } from '../preferences/PreferencesProvider';
import { THEMES, type Theme } from './tokens';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  // Applies the choice to native views: the keyboard, dialogs and pickers.
  useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
