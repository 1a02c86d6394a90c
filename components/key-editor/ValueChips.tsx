import type { ReactNode } from 'react';
import { NumberChip, SuggestionChips } from '@/components/ui/SuggestionChips';
import { useAppState } from '@/context/app';
import { toAmount } from '@/lib/engine/arithmetic';
import { shownAmount, subtotalOf } from '@/lib/engine/readout';
import type { ProgKey } from '@/lib/keypad/prog-keys';

type Props = { original: ProgKey; onPress: (valueText: string) => void };

/** The numbers that a user may want to keep on a key, each offered once. */
export function ValueChips({ original, onPress }: Props): ReactNode {
  const calculation = useAppState((state) => state.calculation);
  const memory =
    original.type === 'mem' && original.memValue !== null ? toAmount(original.memValue) : null;
  const chips = [
    { testID: 'editor-use-memory', amount: memory },
    { testID: 'editor-use-subtotal', amount: subtotalOf(calculation) },
    { testID: 'editor-use', amount: shownAmount(calculation) },
  ].flatMap(({ testID, amount }, index, all) =>
    amount && !all.slice(index + 1).some((later) => later.amount?.equals(amount)) ? (
      <NumberChip key={testID} testID={testID} amount={amount} onPress={onPress} />
    ) : (
      []
    ),
  );
  return chips.length > 0 && <SuggestionChips>{chips}</SuggestionChips>;
}
