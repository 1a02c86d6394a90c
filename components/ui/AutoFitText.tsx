import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILY } from '@/constants/tokens';
import { fitFontSize } from '@/lib/layout/fit-text';

type Props = Omit<TextProps, 'children'> & {
  text: string;
  color: string;
  width: number;
  size: number;

  weight?: keyof typeof FONT_FAMILY;
};

/** One line of text that shrinks from `size` to fit `width`. */
export function AutoFitText({
  text,
  color,
  width,
  size,
  weight = 'bold',
  style,
  ...props
}: Props): ReactNode {
  const fontSize = fitFontSize(text, width, size);
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[styles[weight], { color: color, fontSize }, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  medium: {
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  bold: { fontFamily: FONT_FAMILY.bold, fontVariant: ['tabular-nums'], includeFontPadding: false },
});
