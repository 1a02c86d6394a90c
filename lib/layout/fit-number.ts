import { type Amount, roundWithinRange, trusted } from '@/lib/engine/arithmetic';
import { formatAmount, formatScientific, RESULT_DIGITS } from '@/lib/engine/format';
import { localize } from '@/lib/numbers/localize';
import type { Language } from '@/lib/settings';
import { textWidth } from './fit-text';

/**
 * The text of a number if it fits a width at a font size, or else as many of its digits as do, behind
 * ≈. Cutting the text off instead would drop whole digits or the exponent.
 */
export function fitNumber(
  { text, amount }: { text: string; amount: Amount },
  width: number,
  fontSize: number,
  language: Language,
): string {
  const fits = (candidate: string): boolean => textWidth(candidate, fontSize) <= width;
  const exact = trusted(amount);
  let fitted = text;
  for (let digits = RESULT_DIGITS; digits > 0 && !fits(fitted); digits--) {
    const rounded = roundWithinRange(exact, digits);
    const sign = rounded.equals(exact) ? '' : '≈';
    const plain = sign + formatAmount(rounded);
    fitted = fits(plain) ? plain : sign + formatScientific(rounded);
  }
  return localize(fitted, language);
}
