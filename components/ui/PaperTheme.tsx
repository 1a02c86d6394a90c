import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { configureFonts, DefaultTheme, type MD3Theme, ThemeProvider } from 'react-native-paper';
import { CORNER, type Scheme, SCHEME_COLOURS, TYPEFACE } from '@/constants/tokens';
import { useScheme } from '@/context/appearance';

function paperThemeFor(scheme: Scheme): MD3Theme {
  const colours = SCHEME_COLOURS[scheme];
  return {
    // Paper's Babel plugin has no path for `MD3DarkTheme`, and importing it loads all of Paper.
    ...DefaultTheme,
    dark: scheme === 'dark',
    // Nothing fades or grows, so nothing is waited for and reduced motion has nothing to switch off.
    animation: { scale: 0 },
    // Segmented buttons take five times this.
    roundness: CORNER.control / 5,
    fonts: configureFonts({
      config: { fontFamily: TYPEFACE.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colours.accent,
      onPrimary: colours.onAccent,
      secondaryContainer: colours.accentTint,
      onSecondaryContainer: colours.accent,
      background: colours.page,
      surface: colours.sheet,
      onSurface: colours.ink,
      onSurfaceVariant: colours.quietInk,
      outline: colours.outline,
      error: colours.danger,
      backdrop: colours.scrim,
      // The snackbar lies on the dark display, so it is light in both schemes.
      inverseSurface: SCHEME_COLOURS.light.sheet,
      inverseOnSurface: SCHEME_COLOURS.light.ink,
      inversePrimary: SCHEME_COLOURS.light.accent,
    },
  };
}

/** Dresses Paper's controls in the app's look. It is not at the root, so the keypad starts without Paper. */
export function PaperTheme({ children }: PropsWithChildren): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => paperThemeFor(scheme), [scheme]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
