/** The words around a Shape Form's fields and its result. */
import { formatLocalAmount } from '@/lib/numbers/localize';
import { decimalHelperText, refusalText } from '@/lib/numbers/number-messages';
import { isUnfinished } from '@/lib/numbers/number-text';
import type { Translation } from '@/lib/translate';
import type { Letter } from './dimensions';
import type { Disagreement } from './disagreements';
import type { FormField } from './solve-form';

export function fieldLabel({ letter, role, optional }: FormField, { t }: Translation): string {
  const name = `${letter} · ${t(`dimension.${role}`)}`;
  return optional ? t('form.optional', { name }) : name;
}

/**
 * Drops the errors that the next digit in the field being typed may cure: the 0 on the way to 0.5,
 * or a side that is too long only while another is still the 5 of 50.
 */
export function withoutPrematureErrors(fields: FormField[], typing: Letter | null): FormField[] {
  if (!typing) return fields;
  return fields.map((field) => {
    const { letter, text, error } = field;
    const isPremature = letter === typing ? isUnfinished(text) : error && 'bound' in error;
    return isPremature ? { ...field, error: null } : field;
  });
}

export function fieldError({ error }: FormField, translation: Translation): string | null {
  if (!error) return null;
  return 'code' in error
    ? translation.t(`form.${error.code}`, error)
    : refusalText(error, translation);
}

export function fieldHelperText(
  { role, reading }: FormField,
  translation: Translation,
): string | null {
  if (!reading) return null;
  const { t, language } = translation;
  // Showing the diameter catches one typed as the radius, which would give four times the area.
  const diameter =
    role === 'radius' &&
    t('form.diameter', { number: formatLocalAmount(reading.amount.times(2), language) });
  return [decimalHelperText(reading, translation), diameter].filter(Boolean).join('\n') || null;
}

/** An error is spelled out only where its field, which has it too, may be scrolled out of view. */
export function whyNoResult(
  fields: FormField[],
  isInView: (letter: Letter) => boolean,
  translation: Translation,
): string | null {
  const { t } = translation;
  const invalid = fields.find(({ error }) => error);
  if (invalid && isInView(invalid.letter)) return t('form.check', { letter: invalid.letter });
  if (invalid) return `${invalid.letter} · ${fieldError(invalid, translation)}`;
  const missing = fields.filter(({ optional, text }) => !optional && text.trim() === '');
  return missing.length > 0
    ? t('form.fillIn', { letters: missing.map(({ letter }) => letter).join(', ') })
    : null;
}

export function disagreementText(
  { code, amount }: Disagreement,
  { t, language }: Translation,
): string {
  // Two decimals, or three digits of a small number, are enough to show the gap.
  const rough = amount.toSignificantDigits(Math.max(3, amount.e + 3));
  return t(`form.${code}`, { number: formatLocalAmount(rough, language) });
}
