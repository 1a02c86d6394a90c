import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { DISPLAY_COLORS } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { isCleared } from '@/lib/engine/calculation';
import { hasSubtotal, subtotalOf } from '@/lib/engine/readout';
import { formatLocalAmount } from '@/lib/numbers/localize';

const HINT_SIZE = 14;

export function SubtotalLine({ width, size }: { width: number; size: number }): ReactNode {
  const { t, language } = useTranslation();
  const draft = useAppState(({ calculation }) => (hasSubtotal(calculation) ? calculation : null));
  const showsHint = useAppState(
    ({ calculation, progKeys }) =>
      isCleared(calculation) && progKeys.every(({ type }) => type === 'empty'),
  );
  const subtotal = draft && subtotalOf(draft);
  const text = subtotal ? `= ${formatLocalAmount(subtotal, language)}` : '';
  return (
    <AutoFitText
      testID="subtotal"
      text={showsHint ? t('display.firstStartHint') : text}
      weight="medium"
      color={DISPLAY_COLORS.textSecondary}
      width={width}
      size={showsHint ? Math.min(size, HINT_SIZE) : size}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'right' } });
