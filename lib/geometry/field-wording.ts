/** The words around a Shape Form's field. */
import { decimalNote } from '@/lib/numbers/decimal-note';
import { localNumeral } from '@/lib/numbers/localise';
import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';
import type { FormField } from './solve-form';

export function fieldLabel({ letter, role, optional }: FormField, t: Translate): string {
  const name = `${letter} · ${t(`dimension.${role}`)}`;
  return optional ? t('form.optional', { name }) : name;
}

export function fieldProblem({ problem }: FormField, t: Translate): string | null {
  if (!problem) return null;
  if ('bound' in problem) return t(`form.${problem.code}`, problem);
  switch (problem.code) {
    case 'notPositive':
    case 'tooLarge':
    case 'tooSmall':
      return t(`form.${problem.code}`);
    default:
      return t(`number.${problem.code}`);
  }
}

export function fieldNote(
  { role, reading }: FormField,
  language: Language,
  t: Translate,
): string | null {
  if (!reading) return null;
  // A diameter typed as the radius orders four times the concrete.
  const diameter =
    role === 'radius' &&
    t('form.diameter', { number: localNumeral(reading.amount.times(2), language) });
  return [decimalNote(reading, language, t), diameter].filter(Boolean).join('\n') || null;
}
