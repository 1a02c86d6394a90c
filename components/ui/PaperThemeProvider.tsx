import type { PropsWithChildren, ReactNode } from 'react';
import { configureFonts, DefaultTheme, type MD3Theme, ThemeProvider } from 'react-native-paper';
import { FONT_FAMILY, RADIUS, type Scheme, THEME_COLORS } from '@/constants/tokens';
import { useThemeScheme } from '@/context/theme';

function paperThemeFor(scheme: Scheme): MD3Theme {
  const colors = THEME_COLORS[scheme];
  return {
    // Paper's Babel plugin has no path for `MD3DarkTheme`, and importing it loads all of Paper.
    ...DefaultTheme,
    dark: scheme === 'dark',
    // Paper's animations are off, so that no press waits for one.
    animation: { scale: 0 },
    // Paper multiplies this by five for segmented buttons.
    roundness: RADIUS.control / 5,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
      // The snackbar lies on the dark display, so it is light in both schemes.
      inverseSurface: THEME_COLORS.light.surface,
      inverseOnSurface: THEME_COLORS.light.text,
      inversePrimary: THEME_COLORS.light.primary,
    },
  };
}

const PAPER_THEMES = { light: paperThemeFor('light'), dark: paperThemeFor('dark') };

/**
 * Gives Paper's controls the app's colours and type. `Screen`, `AppModal` and the display's snackbar
 * mount it: at the root, it would make the keypad wait for Paper to load.
 */
export function PaperThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useThemeScheme();
  return <ThemeProvider theme={PAPER_THEMES[scheme]}>{children}</ThemeProvider>;
}
