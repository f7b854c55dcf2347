import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(darkTheme)),
    light: StyleSheet.create(buildStyles(lightTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
