import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPEFACE } from '@/constants/tokens';
import { fittingSize } from '@/lib/layout/fit-text';

type Props = Omit<TextProps, 'children'> & {
  text: string;
  colour: string;
  width: number;
  size: number;
  /** Below this size the text ends in "…" instead. */
  smallest?: number;
  weight?: keyof typeof TYPEFACE;
};

/** One line of text that shrinks from `size` to fit `width`. */
export function FittedLine({
  text,
  colour,
  width,
  size,
  smallest,
  weight = 'bold',
  style,
  ...props
}: Props): ReactNode {
  const fontSize = fittingSize(text, width, size, smallest);
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[styles[weight], { color: colour, fontSize }, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  medium: { fontFamily: TYPEFACE.medium, fontVariant: ['tabular-nums'], includeFontPadding: false },
  bold: { fontFamily: TYPEFACE.bold, fontVariant: ['tabular-nums'], includeFontPadding: false },
});
