/** The words around a Shape Form's field. */
import { formatLocalAmount } from '@/lib/numbers/localize';
import { decimalHelperText } from '@/lib/numbers/number-messages';
import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';
import type { FormField } from './solve-form';

export function fieldLabel({ letter, role, optional }: FormField, t: Translate): string {
  const name = `${letter} · ${t(`dimension.${role}`)}`;
  return optional ? t('form.optional', { name }) : name;
}

export function fieldError({ error }: FormField, t: Translate): string | null {
  if (!error) return null;
  if ('bound' in error) return t(`form.${error.code}`, error);
  switch (error.code) {
    case 'notPositive':
    case 'tooLarge':
    case 'tooSmall':
      return t(`form.${error.code}`);
    default:
      return t(`number.${error.code}`);
  }
}

export function fieldHelperText(
  { role, reading }: FormField,
  language: Language,
  t: Translate,
): string | null {
  if (!reading) return null;
  // A diameter typed as the radius orders four times the concrete.
  const diameter =
    role === 'radius' &&
    t('form.diameter', { number: formatLocalAmount(reading.amount.times(2), language) });
  return [decimalHelperText(reading, language, t), diameter].filter(Boolean).join('\n') || null;
}
