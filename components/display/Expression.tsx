import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { lastValid } from '@/lib/engine/calculation';
import { splitLines } from '@/lib/engine/lines';
import { LONG_PRESS_MS } from '@/lib/keypad/press-tracker';
import type { DisplayLayout } from '@/lib/layout/display-layout';
import { displayNotice, isInputBlocked } from '@/lib/store/state';
import { ExpressionRows } from './ExpressionRows';
import { LineCountChip, lineCountChipWidth } from './LineCountChip';

/** The end of the calculation, as a button that opens its tape. */
export function Expression({
  layout: { compact, expression },
}: {
  layout: DisplayLayout;
}): ReactNode {
  const { actions, clipboard } = useApp();
  const { t } = useTranslation();
  const isEmpty = useAppState((state) => lastValid(state.calculation).steps.length === 0);
  const lineCount = useAppState(({ calculation }) =>
    calculation.phase === 'failed' ? 0 : splitLines(calculation.steps).length,
  );
  const isBlocked = useAppState(isInputBlocked);
  // It is hidden under a message or the menu, since a half-covered number reads as another.
  const isCovered = useAppState(
    (state) => displayNotice(state) !== null || (compact && state.clipboardMenuOpen),
  );
  const { width, height } = expression;
  return (
    <PressableOpacity
      disabled={isEmpty || isBlocked}
      aria-label={isEmpty ? t('tape.title') : undefined}
      accessibilityHint={t('tape.open')}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={clipboard.openMenu}
      onPressIn={clipboard.closeMenu}
      onPress={() => actions.openOverlay({ kind: 'tape' })}
      style={[
        { width, height },
        compact ? styles.centered : styles.bottom,
        isCovered && styles.invisible,
      ]}
    >
      <View>
        {lineCount > 1 && <LineCountChip count={lineCount} height={expression.rowHeight} />}
        <View testID="expression">
          <ExpressionRows
            layout={expression}
            indent={lineCount > 1 ? lineCountChipWidth(lineCount) + SPACE.xs : 0}
          />
        </View>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  invisible: { opacity: 0 },
});
