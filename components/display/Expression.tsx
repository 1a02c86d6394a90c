import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { lastValid } from '@/lib/engine/calculation';
import { LONG_PRESS_MS } from '@/lib/keypad/press-tracker';
import type { DisplayLayout } from '@/lib/layout/display-layout';
import { displayNotice, isInputBlocked } from '@/lib/store/state';
import { ExpressionRows } from './ExpressionRows';

/** The end of the calculation, as a button that opens its tape. */
export function Expression({
  layout: { compact, expression },
}: {
  layout: DisplayLayout;
}): ReactNode {
  const { actions, clipboard } = useApp();
  const { t } = useTranslation();
  const isEmpty = useAppState((state) => lastValid(state.calculation).steps.length === 0);
  const isBlocked = useAppState(isInputBlocked);
  // Half a number would read as another number, so what would cover a part hides all of it.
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
      <ExpressionRows layout={expression} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  invisible: { opacity: 0 },
});
