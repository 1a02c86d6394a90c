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
type Token = { pieces: Piece[]; startsTerm: boolean };

/** A key's label is set smaller, on a chip. Both figures are in the row's ems. */
export const LABEL_CHIP = { scale: 0.85, padding: 0.33 };

const MIN_FONT_SIZE = 11;

function piecesWidth(pieces: Piece[], size: number): number {
  const widthOf = (piece: Piece): number =>
    typeof piece === 'string'
      ? textWidth(piece, size)
      : textWidth(piece.label, size * LABEL_CHIP.scale) + 2 * size * LABEL_CHIP.padding;
  return pieces.reduce((sum, piece) => sum + widthOf(piece), 0);
}

/** Where the last row starts: as early as fits, and before a + or − if it has one. */
function findRowStart(
  tokens: Token[],
  fontSize: number,
  roomFrom: (start: number) => number,
): number {
  const end = tokens.length;
  let fitting = end;
  let termStart = end;
  let used = 0;
  for (const token of [...tokens].reverse()) {
    used += piecesWidth(token.pieces, fontSize);
    if (used > roomFrom(fitting - 1)) break;
    fitting--;
    if (token.startsTerm) termStart = fitting;
  }
  return termStart < end ? termStart : fitting;
}

export function wrapExpression(
  calculation: Calculation,
  keys: ProgKey[],
  space: Space,
): { rows: Piece[][]; fontSize: number } {
  const { width, maxRows, indent } = space;
  const shown = attemptedCalculation(calculation);
  // Only this many steps are written, however long the calculation is. They overfill the rows.
  const enoughSteps = Math.ceil((width * maxRows) / textWidth(' + 1', space.fontSize)) + 1;
  const tokens = writeSteps(shown, enoughSteps).map((written): Token => {
    const { operator } = written.step;
    return {
      pieces: withoutStaleLabels(stepPieces(written), keys),
      startsTerm: !operator || isAdditive(operator),
    };
  });
  const isWhole = tokens.length === shown.steps.length;
  const lastNumber = Math.max(0, tokens.length - 1);
  tokens.push({ pieces: [writeEnding(shown)], startsTerm: false });

  const between = (start: number, end?: number): Piece[] =>
    tokens.slice(start, end).flatMap(({ pieces }) => pieces);
  const opening = (start: number): string =>
    missingBrackets(between(start)) + (isWhole && start === 0 ? '' : ELLIPSIS);

  // A narrow row shrinks its type rather than leave out even the last number.
  const shortestRow = [opening(lastNumber), ...between(lastNumber)];
  const lastRowWidth = maxRows > 1 ? width : width - indent;
  let { fontSize } = space;
  while (fontSize > MIN_FONT_SIZE && piecesWidth(shortestRow, fontSize) > lastRowWidth) fontSize--;

  const firstRowRoom = (start: number): number =>
    width - indent - textWidth(opening(start), fontSize);
  // The first number belongs in the first row, after its brackets.
  const laterRowRoom = (start: number): number => (start === 0 ? 0 : width);

  // Rows are filled from the last, until all that is left fits the first or no row is left.
  const laterRows: Piece[][] = [];
  for (let end = tokens.length; ;) {
    const remaining = tokens.slice(0, end);
    const start = findRowStart(remaining, fontSize, firstRowRoom);
    const isFirstRow = start === 0 || laterRows.length === maxRows - 1;
    const laterStart = isFirstRow ? end : findRowStart(remaining, fontSize, laterRowRoom);
    if (laterStart === end) {
      return {
        rows: [[opening(start), ...between(start, end)], ...laterRows].map(mergePieces),
        fontSize,
      };
    }
    laterRows.unshift(between(laterStart, end));
    end = laterStart;
  }
}
