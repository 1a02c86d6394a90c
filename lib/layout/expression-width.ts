/** How wide the expression line's text is, in ems, without asking the screen on every key. */
import type { Calculation } from '@/lib/engine/calculation';
import type { Link } from '@/lib/engine/chain';
import { type Piece, writeExpression, writeLinks } from '@/lib/engine/expression';
import { widthInEms } from './fit-text';

/** A key's label is set smaller, on a chip. Both figures are in the line's ems. */
export const LABEL_CHIP = { scale: 0.85, padding: 0.33 };

const emsUpTo = new WeakMap<Link, number>();

function pieceEms(piece: Piece): number {
  return typeof piece === 'string'
    ? widthInEms(piece)
    : widthInEms(piece.label) * LABEL_CHIP.scale + 2 * LABEL_CHIP.padding;
}

function piecesEms(pieces: Piece[]): number {
  return pieces.reduce((sum, piece) => sum + pieceEms(piece), 0);
}

function settledEms(last: Link | null): number {
  if (!last) return 0;
  const ems =
    emsUpTo.get(last) ??
    settledEms(last.joint?.left ?? null) + piecesEms(writeLinks(last, last.count - 1));
  emsUpTo.set(last, ems);
  return ems;
}

export function expressionEms(calculation: Calculation): number {
  const { brackets, settled, tail } = writeExpression(calculation);
  return brackets * widthInEms('(') + settledEms(settled) + piecesEms(tail);
}
