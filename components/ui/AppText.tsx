import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILY, MAX_FONT_SCALE, type ThemeColors } from '@/constants/tokens';
import { useThemeColors } from '@/context/theme';

type Props = TextProps & { variant?: keyof typeof styles; color?: keyof ThemeColors };

/** Text in the app's type scale. It grows with the system's text size, and wraps. */
export function AppText({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 18 },
  strong: { fontFamily: FONT_FAMILY.bold, fontSize: 15 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 15 },
  small: { fontFamily: FONT_FAMILY.medium, fontSize: 13 },
  caption: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
