import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Colours, LARGEST_TEXT_SCALE, TYPEFACE } from '@/constants/tokens';
import { useColours } from '@/context/appearance';

type Props = TextProps & { kind?: keyof typeof styles; tone?: keyof Colours };

/** Text in the app's type scale. It grows with the system's text size, and wraps. */
export function Words({ kind = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  const color = useColours()[tone];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      style={[styles[kind], { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: TYPEFACE.bold, fontSize: 18 },
  strong: { fontFamily: TYPEFACE.bold, fontSize: 15 },
  body: { fontFamily: TYPEFACE.medium, fontSize: 15 },
  small: { fontFamily: TYPEFACE.medium, fontSize: 13 },
  caption: {
    fontFamily: TYPEFACE.bold,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
