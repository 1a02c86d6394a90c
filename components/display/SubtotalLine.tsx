import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { DISPLAY_COLORS } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { groupDigits } from '@/lib/engine/format';
import { resultInCents, subtotalOf } from '@/lib/engine/readout';
import type { DisplayLayout } from '@/lib/layout/display-layout';
import { formatLocalTotal, localize } from '@/lib/numbers/localize';
import { ActionChip } from './ActionChip';
import { UndoChip } from './UndoChip';
import { useDisplayHint } from './use-display-hint';

const HINT_SIZE = 15;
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
  return (
    <AutoFitText
      testID="subtotal"
      text={hint ?? subtotal}
      weight={hint ? 'medium' : 'bold'}
      color={DISPLAY_COLORS.textSecondary}
      width={width}
      size={hint ? HINT_SIZE : fontSize}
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
});
