import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DISPLAY_COLORS, FONT_FAMILY } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { ExpressionLayout } from '@/lib/layout/display-layout';
import { LABEL_CHIP, wrapExpression } from '@/lib/layout/wrap-expression';
import { localizePiece, type Piece } from '@/lib/tape/pieces';

type Props = { layout: ExpressionLayout; indent: number };

export function ExpressionRows({ layout, indent }: Props): ReactNode {
  const { language } = useTranslation();
  const calculation = useAppState((state) => state.calculation);
  const progKeys = useAppState((state) => state.progKeys);
  const { rowHeight } = layout;
  const { rows, fontSize } = wrapExpression(calculation, progKeys, { ...layout, indent });

  const labelSize = {
    fontSize: fontSize * LABEL_CHIP.scale,
    paddingHorizontal: fontSize * LABEL_CHIP.padding,
    borderRadius: fontSize * LABEL_CHIP.padding,
  };
  const textSize = { fontSize, lineHeight: rowHeight };

  const renderPiece = (piece: Piece, key: number): ReactNode => (
    <Text
      key={key}
      allowFontScaling={false}
      style={[styles.text, typeof piece === 'string' ? textSize : [styles.label, labelSize]]}
    >
      {localizePiece(piece, language)}
    </Text>
  );

  return rows.map((pieces, row) =>
    // Most rows are one run of text, and a view around it would be rendered at every key.
    pieces.every((piece) => typeof piece === 'string') ? (
      renderPiece(pieces.join(''), row)
    ) : (
      <View key={row} style={[styles.row, { height: rowHeight }]}>
        {pieces.map(renderPiece)}
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  text: {
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    textAlign: 'right',
    color: DISPLAY_COLORS.textSecondary,
  },
  label: { overflow: 'hidden', color: DISPLAY_COLORS.text, backgroundColor: DISPLAY_COLORS.tile },
});
