import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { THEMES, type Colors } from './tokens';

/** Builds a style sheet once per theme. Returns a hook that selects the current theme's. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
