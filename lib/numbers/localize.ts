/** Puts the engine's numerals, which always use a point, into the user's language. */
import type { Amount } from '@/lib/engine/arithmetic';
import type { Piece } from '@/lib/engine/expression';
import { formatAmount, GROUP_GAP, MINUS } from '@/lib/engine/format';
import type { Language } from '@/lib/settings';
import { decimalSeparator } from '@/lib/translate';

export function localize(text: string, language: Language): string {
  return text.replaceAll('.', decimalSeparator(language));
}

/** A computed amount as the user reads it. */
export function formatLocalAmount(amount: Amount, language: Language): string {
  return localize(formatAmount(amount), language);
}

export function localizePiece(piece: Piece, language: Language): string {
  return typeof piece === 'string' ? localize(piece, language) : piece.label;
}

/** A numeral as a field, a spreadsheet or a banking app takes it: ungrouped, with an ASCII minus. */
export function toPlainNumber(text: string, language: Language): string {
  const bare = text.replaceAll(GROUP_GAP, '').replace(MINUS, '-').replace(/\.$/, '');
  return localize(bare, language);
}
