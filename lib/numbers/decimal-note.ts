import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';
import { localise } from './localise';
import type { ReadNumber } from './read-number';

/** A field takes `1,234` as a decimal, since the phone's pad may offer only that mark, and says so. */
export function decimalNote(reading: ReadNumber, language: Language, t: Translate): string | null {
  return (
    reading.asThousands &&
    t('number.readAsDecimal', { number: localise(reading.written, language) })
  );
}
