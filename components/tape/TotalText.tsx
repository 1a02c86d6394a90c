import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import type { Amount } from '@/lib/engine/arithmetic';
import { equalitySign } from '@/lib/engine/format';
import { fitFontSize } from '@/lib/layout/fit-text';
import { formatLocalAmount } from '@/lib/numbers/localize';

type Props = { label: string; total: Amount | null; width: number; size: number };

/** A total after its = or ≈, or a dash where there is none. */
export function TotalText({ label, total, width, size }: Props): ReactNode {
  const { language } = useTranslation();
  const { text: color } = useThemeColors();
  const sign = total ? `${equalitySign(total)}\u00a0` : '';
  const number = total ? formatLocalAmount(total, language) : '—';
  const text = { color, width, size: fitFontSize(sign + number, width, size) };
  return (
    <View accessible role="group" aria-label={`${label} ${sign}${number}`} style={styles.row}>
      <AutoFitText {...text} text={sign} />
      <AutoFitText {...text} text={number} testID="tape-total" />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
