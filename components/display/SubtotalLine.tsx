import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { DISPLAY_COLORS, FONT_FAMILY } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { groupDigits } from '@/lib/engine/format';
import { resultInCents, subtotalOf } from '@/lib/engine/readout';
import type { DisplayLayout } from '@/lib/layout/display-layout';
import { fitFontSize } from '@/lib/layout/fit-text';
import { formatLocalTotal, localize } from '@/lib/numbers/localize';
import { ActionChip } from './ActionChip';
import { UndoChip } from './UndoChip';
import { useDisplayHint } from './use-display-hint';

const HINT_SIZE = 15;
/** A hint that does not fit at this size takes two lines. */
const MIN_HINT_SIZE = 12;
const UNDO_WIDTH = 72;

function SubtotalText({
  hint,
  width,
  fontSize,
}: {
  hint: string | null;
  width: number;
  fontSize: number;
}): ReactNode {
  const { language } = useTranslation();
  const subtotal = useAppState(({ calculation }) => {
    const amount = subtotalOf(calculation);
    return amount ? formatLocalTotal(amount, language) : '';
  });
  if (hint) {
    const size = Math.max(MIN_HINT_SIZE, fitFontSize(hint, width, HINT_SIZE));
    return (
      <Text
        testID="subtotal"
        allowFontScaling={false}
        style={[styles.text, styles.hint, { fontSize: size, lineHeight: size + 2 }]}
      >
        {hint}
      </Text>
    );
  }
  return (
    <AutoFitText
      testID="subtotal"
      text={subtotal}
      color={DISPLAY_COLORS.textSecondary}
      width={width}
      size={fontSize}
      style={styles.text}
    />
  );
}

/** The bottom line: a hint, else the subtotal or the Round chip. */
export function SubtotalLine({
  layout: { compact, subtotal },
}: {
  layout: DisplayLayout;
}): ReactNode {
  const { tape } = useApp();
  const { t, language } = useTranslation();
  const hint = useDisplayHint();
  const cents = useAppState((state) => resultInCents(state.calculation));
  // On a compact display the top row holds the expression, whose end Undo must not hide.
  const hasUndo = useAppState((state) => compact && state.undo !== null);
  const { width, height, fontSize } = subtotal;
  return (
    <View style={[styles.row, { width, height }]}>
      {hasUndo && <UndoChip height={height} />}
      <SubtotalText hint={hint} width={hasUndo ? width - UNDO_WIDTH : width} fontSize={fontSize} />
      {cents !== null && !hint && (
        <ActionChip
          testID="round"
          label={t('display.round', { number: localize(groupDigits(cents), language) })}
          height={height}
          onPress={() => tape.roundTo(cents)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, textAlign: 'right' },
  hint: { fontFamily: FONT_FAMILY.medium, color: DISPLAY_COLORS.textSecondary },
});
