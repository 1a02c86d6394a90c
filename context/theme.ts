import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Scheme, THEME_COLORS, type ThemeColors } from '@/constants/tokens';

export const SchemeContext = createContext<Scheme>('light');

export function useThemeScheme(): Scheme {
  return use(SchemeContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}

/** Makes a hook for styles that depend on the colours. They are built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: ThemeColors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useThemeScheme();
    return (built[scheme] ??= StyleSheet.create(build(THEME_COLORS[scheme])));
  };
}
