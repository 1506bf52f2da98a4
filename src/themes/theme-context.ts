import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import { createTheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(
  createTheme({ isDark: true, isLarge: false }, Dimensions.get('window')),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme and shared by all its callers. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = StyleSheet.create<Styles>(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
