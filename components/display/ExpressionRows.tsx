import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DISPLAY_COLORS, FONT_FAMILY, SPACE } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { splitLines } from '@/lib/engine/lines';
import type { ExpressionLayout } from '@/lib/layout/display-layout';
import { LABEL_CHIP, wrapExpression } from '@/lib/layout/wrap-expression';
import { localizePiece } from '@/lib/tape/pieces';
import { LineCountChip, lineCountChipWidth } from './LineCountChip';

export function ExpressionRows({ layout }: { layout: ExpressionLayout }): ReactNode {
  const { language } = useTranslation();
  const calculation = useAppState((state) => state.calculation);
  const progKeys = useAppState((state) => state.progKeys);
  const { fontSize, rowHeight } = layout;
  const lineCount = calculation.phase === 'failed' ? 0 : splitLines(calculation.steps).length;
  const hasChip = lineCount > 1;
  const indent = hasChip ? lineCountChipWidth(lineCount) + SPACE.xs : 0;
  const labelSize = {
    fontSize: fontSize * LABEL_CHIP.scale,
    paddingHorizontal: fontSize * LABEL_CHIP.padding,
    borderRadius: fontSize * LABEL_CHIP.padding,
  };
  return (
    <View>
      {hasChip && <LineCountChip count={lineCount} height={rowHeight} />}
      <View testID="expression">
        {wrapExpression(calculation, progKeys, { ...layout, indent }).map((pieces, row) => (
          <View key={row} style={[styles.row, { height: rowHeight }]}>
            {pieces.map((piece, index) => (
              <Text
                key={index}
                allowFontScaling={false}
                style={[
                  styles.text,
                  typeof piece === 'string' ? { fontSize } : [styles.label, labelSize],
                ]}
              >
                {localizePiece(piece, language)}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  text: {
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    color: DISPLAY_COLORS.textSecondary,
  },
  label: { overflow: 'hidden', color: DISPLAY_COLORS.text, backgroundColor: DISPLAY_COLORS.tile },
});
