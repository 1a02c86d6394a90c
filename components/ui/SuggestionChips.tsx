/** Chips that fill a field in with one tap. */
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { useTranslation } from '@/context/translation';
import type { Amount } from '@/lib/engine/arithmetic';
import { ENTRY_DIGITS, formatAmount } from '@/lib/engine/format';
import { localize, toPlainNumber } from '@/lib/numbers/localize';
import { Button } from './Button';

export function SuggestionChips({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function SuggestionChip(props: Omit<ComponentProps<typeof Button>, 'variant'>): ReactNode {
  return <Button {...props} variant="tinted" style={styles.chip} />;
}

type NumberChipProps = { amount: Amount; testID: string; onPress: (fieldText: string) => void };

export function NumberChip({ amount, testID, onPress }: NumberChipProps): ReactNode {
  const { t, language } = useTranslation();
  const number = formatAmount(amount, ENTRY_DIGITS);
  return (
    <SuggestionChip
      label={t('editor.use', { number: localize(number, language) })}
      testID={testID}
      onPress={() => onPress(toPlainNumber(number, language))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: { maxWidth: '100%', borderRadius: MIN_TOUCH_SIZE / 2 },
});
