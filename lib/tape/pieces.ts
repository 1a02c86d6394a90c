/** An expression as runs of text and key labels, which the display and recent results both show. */
import { toAmount } from '@/lib/engine/arithmetic';
import type { WrittenStep } from '@/lib/engine/expression';
import { ENTRY_DIGITS, formatAmount } from '@/lib/engine/format';
import type { ProgKey } from '@/lib/keypad/prog-keys';
import { localize } from '@/lib/numbers/localize';
import type { Language } from '@/lib/settings';
import { isLabelCurrent, labelOf } from './origin';

/**
 * A label stays apart from the text around it, whose decimal marks follow the language. Labels
 * stored in format 1 have no value.
 */
export type Piece = string | { label: string; value?: string };

export const ELLIPSIS = '…';

export function stepPieces({ step: { operand }, before, number, after }: WrittenStep): Piece[] {
  const label = labelOf(operand);
  return [before, label === null ? number : { label, value: operand.text }, after];
}

/** Joins neighbouring texts, and drops empty ones. */
export function mergePieces(pieces: Piece[]): Piece[] {
  const runs: Piece[] = [];
  for (const piece of pieces) {
    const previous = runs.at(-1);
    if (typeof piece === 'string' && typeof previous === 'string')
      runs[runs.length - 1] = previous + piece;
    else if (piece !== '') runs.push(piece);
  }
  return runs;
}

/** Writes the number in place of each label whose key has changed since. */
export function withoutStaleLabels(pieces: Piece[], keys: ProgKey[]): Piece[] {
  return pieces.map((piece) =>
    typeof piece === 'string' || !piece.value || isLabelCurrent(piece.label, piece.value, keys)
      ? piece
      : formatAmount(toAmount(piece.value), ENTRY_DIGITS),
  );
}

/** The opening brackets that the pieces lack. */
export function missingBrackets(pieces: Piece[]): string {
  const text = pieces.filter((piece) => typeof piece === 'string').join('');
  return '('.repeat(Math.max(0, text.split(')').length - text.split('(').length));
}

export function localizePiece(piece: Piece, language: Language): string {
  return typeof piece === 'string' ? localize(piece, language) : piece.label;
}

export function piecesAsText(pieces: Piece[], language: Language): string {
  return pieces.map((piece) => localizePiece(piece, language)).join('');
}
