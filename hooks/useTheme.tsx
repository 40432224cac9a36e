import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorScheme } from '@/constants/colors';
import { type Theme, themes } from '@/constants/theme';

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: Record<ColorScheme, Styles> = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().colorScheme];
  };
}
