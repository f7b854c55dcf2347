import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';

interface ThemeProviderProps {
  appearance: 'dark' | 'light' | 'system';
  children: ReactNode;
}

const ThemeContext = createContext(darkTheme);

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
