import type { ReactNode } from 'react';
import { NumberChip, SuggestionChip, SuggestionChips } from '@/components/ui/SuggestionChips';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { shownAmount } from '@/lib/engine/readout';
import { formatDimensions, type SentShape, toFieldTexts } from '@/lib/geometry/sent-shape';
import type { ShapeFormState } from './use-shape-form';

/** Offers the dimensions last sent, and the display's number. Fields start empty, so no old length slips in. */
export function FormChips({
  form,
  lastSent,
}: {
  form: ShapeFormState;
  lastSent?: SentShape;
}): ReactNode {
  const { t, language } = useTranslation();
  const shown = shownAmount(useAppState((state) => state.calculation));
  const length = shown?.greaterThan(0) ? shown : null;
  if (!lastSent && !length) return null;
  const dimensions = lastSent ? formatDimensions(lastSent, language) : '';
  return (
    <SuggestionChips>
      {lastSent && (
        <SuggestionChip
          icon="refresh-outline"
          label={dimensions}
          aria-label={t('form.useLast', { dimensions })}
          testID="form-last"
          onPress={() => form.setTexts(toFieldTexts(lastSent, language))}
        />
      )}
      {length && <NumberChip amount={length} testID="form-use" onPress={form.fillActiveField} />}
    </SuggestionChips>
  );
}
