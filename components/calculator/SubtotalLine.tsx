import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FittedLine } from '@/components/ui/FittedLine';
import { DISPLAY_COLOURS } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useWording } from '@/context/wording';
import { isCleared } from '@/lib/engine/calculation';
import { hasSubtotal, subtotalOf } from '@/lib/engine/readout';
import { localNumeral } from '@/lib/numbers/localise';

const HINT_SIZE = 14;

export function SubtotalLine({ width, size }: { width: number; size: number }): ReactNode {
  const { t, language } = useWording();
  const draft = useAppState(({ calculation }) => (hasSubtotal(calculation) ? calculation : null));
  const showsHint = useAppState(
    ({ calculation, progKeys }) =>
      isCleared(calculation) && progKeys.every(({ type }) => type === 'empty'),
  );
  const subtotal = draft && subtotalOf(draft);
  const text = subtotal ? `= ${localNumeral(subtotal, language)}` : '';
  return (
    <FittedLine
      testID="subtotal"
      text={showsHint ? t('display.firstStartHint') : text}
      weight="medium"
      colour={DISPLAY_COLOURS.quietInk}
      width={width}
      size={showsHint ? Math.min(size, HINT_SIZE) : size}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'right' } });
