/**
 * Breaks the tape's lines into rows of known heights. With that, its list can open at the end of a
 * thousand numbers, or where it was left, and draw only the rows in view.
 */
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import type { Step } from '@/lib/engine/calculation';
import { equalitySign } from '@/lib/engine/format';
import { formatLocalAmount, formatLocalTotal } from '@/lib/numbers/localize';
import {
  getNumberParts,
  getTapeLines,
  type NumberPart,
  type TapeLine,
} from '@/lib/tape/tape-lines';
import type { Translation } from '@/lib/translate';
import { textWidth } from './fit-text';

export type RowContent = {
  lineNumber: number;
  /** False on the further rows of a line that wraps. */
  startsLine: boolean;
  /** The row's steps are `steps.slice(start, end)`. */
  start: number;
  end: number;
  amount: string | null;
};

type TapeRow = { content: RowContent; offset: number; length: number };

/** `width` is what a row has for its operators, numbers and amount. */
export type TapeSpace = { width: number; fontScale: number };

export const TAPE_FONT_SIZES = { strong: 17, detail: 13, icon: 18, amount: 15 };
export const TAPE_ROW_HEIGHT = MIN_TOUCH_SIZE + SPACE.sm + 1;
export const TAPE_OPERATOR_WIDTH = 22;
export const TAPE_BUTTON_PADDING = 10;

function contentWidth(parts: NumberPart[], scale: number): number {
  return parts.reduce((sum, part) => {
    const size = TAPE_FONT_SIZES[part.variant] * scale;
    return sum + (part.variant === 'icon' ? size : textWidth(part.text, size));
  }, 0);
}

function paddingWidth(parts: NumberPart[]): number {
  return 2 * TAPE_BUTTON_PADDING + (parts.length - 1) * SPACE.xs;
}

/** The system's text size, or less for a number that would not fit even on a row of its own. */
export function numberScale(parts: NumberPart[], { width, fontScale }: TapeSpace): number {
  const room = width - TAPE_OPERATOR_WIDTH - paddingWidth(parts);
  return Math.min(fontScale, room / contentWidth(parts, 1));
}

function amountText({ kind, amount }: TapeLine, { language }: Translation): string | null {
  if (!amount) return null;
  const needsSign = kind === 'factor' || equalitySign(amount) === '≈';
  return (needsSign ? formatLocalTotal : formatLocalAmount)(amount, language);
}

export function getTapeRows(
  steps: Step[],
  translation: Translation,
  { width, fontScale }: TapeSpace,
): TapeRow[] {
  const amountSize = TAPE_FONT_SIZES.amount * fontScale;
  const rows: TapeRow[] = [];
  let offset = 0;

  function addRow(content: RowContent): void {
    const hasNumbers = content.end > content.start;
    const length = hasNumbers ? TAPE_ROW_HEIGHT : Math.ceil(amountSize) + SPACE.md;
    rows.push({ content, offset, length });
    offset += length;
  }

  function stepWidth({ operand }: Step): number {
    const parts = getNumberParts(operand, translation);
    return (
      TAPE_OPERATOR_WIDTH +
      Math.max(MIN_TOUCH_SIZE, contentWidth(parts, fontScale) + paddingWidth(parts))
    );
  }

  getTapeLines(steps).forEach((line, lineIndex) => {
    const { start, end } = line;
    const amount = amountText(line, translation);
    // Most lines are one plain number, which needs no measuring.
    const widths =
      end - start === 1 && amount === null ? [] : steps.slice(start, end).map(stepWidth);
    if (amount !== null) widths.push(SPACE.xs + textWidth(amount, amountSize));

    let rest: RowContent = { lineNumber: lineIndex + 1, startsLine: true, start, end, amount };
    let used = 0;
    widths.forEach((itemWidth, index) => {
      if (used > 0 && used + itemWidth > width) {
        addRow({ ...rest, end: start + index, amount: null });
        rest = { ...rest, startsLine: false, start: start + index };
        used = 0;
      }
      used += itemWidth;
    });
    addRow(rest);
  });
  return rows;
}

/** A scroll position as a list takes it: the index of the top row, with the part of it that is hidden. */
export function rowIndexAt(rows: TapeRow[], position: number): number {
  const index = rows.findIndex(({ offset, length }) => position < offset + length);
  const row = rows[index];
  return row ? index + (position - row.offset) / row.length : 0;
}
