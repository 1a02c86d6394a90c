/** The sizes of the display's parts, from its height and the display size setting. */
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import type { DisplaySize } from '@/lib/settings';
import type { Size } from './calculator-layout';

export type LineLayout = Size & { fontSize: number };
export type ExpressionLayout = LineLayout & { rowHeight: number; maxRows: number };

export type DisplayLayout = {
  /** Too short for a row of buttons: they stand on both sides of the expression instead. */
  compact: boolean;
  /** The margin around the buttons, and under the lines. */
  inset: number;
  expression: ExpressionLayout;
  result: LineLayout;
  subtotal: LineLayout;
  /** A message stands under the buttons where that leaves the result in view, and else over them. */
  messageTop: number;
};

const REGULAR_HEIGHT = 236;
const COMPACT_BELOW = 176;
const ROW_SPACING = 1.28;
const RESULT_SPACING = 1.08;
const MESSAGE_HEIGHT = 56;
const FONT_SIZES: Record<DisplaySize, { result: number; minResult: number; expression: number }> = {
  large: { result: 76, minResult: 48, expression: 23 },
  medium: { result: 60, minResult: 40, expression: 21 },
  small: { result: 44, minResult: 32, expression: 18 },
};

export function getDisplayLayout(display: Size, setting: DisplaySize): DisplayLayout {
  const compact = display.height < COMPACT_BELOW;
  const inset = display.height < 200 ? 6 : 10;
  const buttonsEnd = inset + MIN_TOUCH_SIZE;
  const width = display.width - 2 * (compact ? 14 : 20);
  const scale = Math.min(1.3, display.height / REGULAR_HEIGHT);
  const sizes = FONT_SIZES[setting];
  const fontSize = Math.round(sizes.expression * Math.max(compact ? 0.8 : 0.9, scale));
  const resultSize = Math.max(sizes.minResult, Math.round(sizes.result * scale));
  const rowHeight = Math.round(fontSize * ROW_SPACING);

  const subtotalHeight = Math.max(rowHeight, compact ? 26 : 30);
  const aboveSubtotal = display.height - inset - subtotalHeight - buttonsEnd;
  const resultHeight = compact ? aboveSubtotal : resultSize * RESULT_SPACING;
  const underButtons = aboveSubtotal - resultHeight;
  return {
    compact,
    inset,
    expression: {
      width: compact ? display.width - 2 * (buttonsEnd + SPACE.xs) : width,
      height: compact ? MIN_TOUCH_SIZE : Math.max(MIN_TOUCH_SIZE, underButtons),
      fontSize,
      rowHeight,
      maxRows: Math.max(1, Math.floor(underButtons / rowHeight)),
    },
    result: { width, height: resultHeight, fontSize: resultSize },
    subtotal: { width, height: subtotalHeight, fontSize },
    messageTop: underButtons >= MESSAGE_HEIGHT ? buttonsEnd + SPACE.xs : inset - 2,
  };
}
