/**
 * Breaks the end of a calculation into the display's rows. A `Text` could not do it: it shows the
 * start of what overflows, and cuts numbers, so that 230 reads as 23.
 */
import { type Calculation, isAdditive } from '@/lib/engine/calculation';
import { attemptedCalculation, writeEnding, writeSteps } from '@/lib/engine/expression';
import type { ProgKey } from '@/lib/keypad/prog-keys';
import {
  ELLIPSIS,
  mergePieces,
  missingBrackets,
  type Piece,
  stepPieces,
  withoutStaleLabels,
} from '@/lib/tape/pieces';
import { textWidth } from './fit-text';

type Space = {
  width: number;
  maxRows: number;
  fontSize: number;
  /** What the first row leaves free for the line count. */
  indent: number;
};

/** A number with its operator, which is never split. */
type Token = { pieces: Piece[]; width: number; startsTerm: boolean };

/** A key's label is set smaller, on a chip. Both figures are in the row's ems. */
export const LABEL_CHIP = { scale: 0.85, padding: 0.33 };

function pieceWidth(piece: Piece, size: number): number {
  return typeof piece === 'string'
    ? textWidth(piece, size)
    : textWidth(piece.label, size * LABEL_CHIP.scale) + 2 * size * LABEL_CHIP.padding;
}

/** Where a row that ends at `end` starts: as early as fits, and before a + or − if it has one. */
function findRowStart(tokens: Token[], end: number, roomFrom: (start: number) => number): number {
  let fitting = end;
  let termStart = end;
  let used = 0;
  for (const token of tokens.slice(0, end).reverse()) {
    used += token.width;
    if (used > roomFrom(fitting - 1)) break;
    fitting--;
    if (token.startsTerm) termStart = fitting;
  }
  return termStart < end ? termStart : fitting;
}

export function wrapExpression(
  calculation: Calculation,
  keys: ProgKey[],
  { width, maxRows, fontSize, indent }: Space,
): Piece[][] {
  const toToken = (pieces: Piece[], startsTerm: boolean): Token => ({
    pieces,
    startsTerm,
    width: pieces.reduce((sum, piece) => sum + pieceWidth(piece, fontSize), 0),
  });
  const shown = attemptedCalculation(calculation);
  // Only this many steps are written, however long the calculation is. They overfill the rows.
  const enoughSteps = Math.ceil((width * maxRows) / textWidth(' + 1', fontSize)) + 1;
  const tokens = writeSteps(shown, enoughSteps).map((written) => {
    const { operator } = written.step;
    return toToken(
      withoutStaleLabels(stepPieces(written), keys),
      !operator || isAdditive(operator),
    );
  });
  const isWhole = tokens.length === shown.steps.length;
  tokens.push(toToken([writeEnding(shown)], false));

  const between = (start: number, end?: number): Piece[] =>
    tokens.slice(start, end).flatMap(({ pieces }) => pieces);
  const opening = (start: number): string =>
    missingBrackets(between(start)) + (isWhole && start === 0 ? '' : ELLIPSIS);
  const firstRowRoom = (start: number): number =>
    width - indent - textWidth(opening(start), fontSize);
  // The first number belongs in the first row, after its brackets.
  const laterRowRoom = (start: number): number => (start === 0 ? 0 : width);

  // Rows are filled from the last, until all that is left fits the first or no row is left.
  const laterRows: Piece[][] = [];
  for (let end = tokens.length; ;) {
    const start = findRowStart(tokens, end, firstRowRoom);
    const laterStart = findRowStart(tokens, end, laterRowRoom);
    if (start === 0 || laterStart === end || laterRows.length === maxRows - 1) {
      return [[opening(start), ...between(start, end)], ...laterRows].map(mergePieces);
    }
    laterRows.unshift(between(laterStart, end));
    end = laterStart;
  }
}
