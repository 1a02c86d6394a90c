import type { Translation } from '@/lib/translate';
import { formatLocalAmount, localize } from './localize';
import type { NumberRefusal, ParsedNumber } from './parse-number';

export function refusalText(refusal: NumberRefusal, { t, language }: Translation): string {
  if (refusal.error !== 'percent') return t(`number.${refusal.error}`);
  const share = refusal.rate.dividedBy(100);
  return t('number.percent', {
    rate: formatLocalAmount(refusal.rate, language),
    share: formatLocalAmount(share, language),
    factor: formatLocalAmount(share.plus(1), language),
  });
}

/** A field takes `1,234` as a decimal, since the phone's pad may offer only that mark, and says so. */
export function decimalHelperText(
  { asThousands, written }: ParsedNumber,
  { t, language }: Translation,
): string | null {
  return asThousands && t('number.readAsDecimal', { number: localize(written, language) });
}
