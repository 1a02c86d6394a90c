/** Puts the engine's numbers, which always use a point, into the user's language. */
import type { Amount } from '@/lib/engine/arithmetic';
import type { Calculation } from '@/lib/engine/calculation';
import { equalitySign, formatAmount, GROUP_GAP, MINUS } from '@/lib/engine/format';
import { resultText } from '@/lib/engine/readout';
import type { Language } from '@/lib/settings';
import { decimalSeparator, type Translation } from '@/lib/translate';

export function localize(text: string, language: Language): string {
  return text.replaceAll('.', decimalSeparator(language));
}

/** A computed amount as the user reads it. */
export function formatLocalAmount(amount: Amount, language: Language): string {
  return localize(formatAmount(amount), language);
}

/** `= 12.6`, or `≈ 0.333333333333` where twelve digits are not all of it. */
export function formatLocalTotal(amount: Amount, language: Language): string {
  return `${equalitySign(amount)} ${formatLocalAmount(amount, language)}`;
}

/** What the result line says: its number, or the error. */
export function localResultText(calculation: Calculation, { t, language }: Translation): string {
  return calculation.phase === 'failed'
    ? t(`error.${calculation.error}`)
    : localize(resultText(calculation), language);
}

/** A number as a field, a spreadsheet or a banking app takes it: ungrouped, with an ASCII minus. */
export function toPlainNumber(text: string, language: Language): string {
  const bare = text.replaceAll(GROUP_GAP, '').replace(MINUS, '-').replace(/\.$/, '');
  return localize(bare, language);
}
