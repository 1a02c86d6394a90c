import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colours, type Scheme, SCHEME_COLOURS } from '@/constants/tokens';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColours(): Colours {
  return SCHEME_COLOURS[useScheme()];
}

/** Makes a hook for styles that depend on the colours. They are built once for each scheme. */
export function colouredStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(SCHEME_COLOURS[scheme])));
  };
}
