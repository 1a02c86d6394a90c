import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';
import { localize } from './localize';
import type { ParsedNumber } from './parse-number';

/** A field takes `1,234` as a decimal, since the phone's pad may offer only that mark, and says so. */
export function decimalHelperText(
  reading: ParsedNumber,
  language: Language,
  t: Translate,
): string | null {
  return (
    reading.asThousands &&
    t('number.readAsDecimal', { number: localize(reading.written, language) })
  );
}
