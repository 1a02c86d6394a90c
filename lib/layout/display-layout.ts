/** The type sizes of the display, from its height and the display size setting. */
import type { DisplaySize } from '@/lib/settings';
import type { Size } from './calculator-layout';

type DisplayLayout = {
  /** Too short for a row of buttons: they flank the expression line instead. */
  compact: boolean;
  /** The margin around the buttons. */
  inset: number;
  /** The margin beside the lines. */
  padding: number;
  lineWidth: number;
  expressionSize: number;
  resultSize: number;
  subtotalSize: number;
};

export const LINE_SPACING = 1.25;

const REGULAR_HEIGHT = 236;
const COMPACT_BELOW = 176;
const TYPE_SIZES: Record<DisplaySize, { result: number; least: number; expression: number }> = {
  large: { result: 76, least: 48, expression: 23 },
  medium: { result: 60, least: 40, expression: 21 },
  small: { result: 44, least: 32, expression: 18 },
};

export function getDisplayLayout({ width, height }: Size, setting: DisplaySize): DisplayLayout {
  const compact = height < COMPACT_BELOW;
  const padding = compact ? 14 : 20;
  const scale = Math.min(1.3, height / REGULAR_HEIGHT);
  const sizes = TYPE_SIZES[setting];
  const expressionSize = Math.round(sizes.expression * Math.max(compact ? 0.8 : 0.9, scale));
  return {
    compact,
    inset: height < 200 ? 6 : 10,
    padding,
    lineWidth: width - 2 * padding,
    expressionSize,
    resultSize: Math.max(sizes.least, Math.round(sizes.result * scale)),
    subtotalSize: Math.round(expressionSize * 0.85),
  };
}
