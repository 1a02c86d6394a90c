/** Puts the engine's numerals, which always use a point, into the user's language. */
import type { Amount } from '@/lib/engine/arithmetic';
import type { Piece } from '@/lib/engine/expression';
import { GROUP_GAP, MINUS, numeral } from '@/lib/engine/numerals';
import type { Language } from '@/lib/settings';

export const DECIMAL_MARKS: Record<Language, string> = { en: '.', sk: ',' };

export function localise(text: string, language: Language): string {
  return text.replaceAll('.', DECIMAL_MARKS[language]);
}

/** A computed amount as the user reads it. */
export function localNumeral(amount: Amount, language: Language): string {
  return localise(numeral(amount), language);
}

export function localisePiece(piece: Piece, language: Language): string {
  return typeof piece === 'string' ? localise(piece, language) : piece.label;
}

/** A numeral as a field, a spreadsheet or a banking app takes it: ungrouped, with an ASCII minus. */
export function portable(numeral: string, language: Language): string {
  const bare = numeral.replaceAll(GROUP_GAP, '').replace(MINUS, '-').replace(/\.$/, '');
  return localise(bare, language);
}
