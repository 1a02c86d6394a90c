/**
 * Divides the screen between the display, the shape row and the keys. It depends on the screen
 * alone, so nothing that the display shows can move a key.
 */
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '@/constants/tokens';
import { BASE_ROWS, gridExtent, type KeyGrid, KEYS_PER_ROW, PROG_ROWS } from '@/lib/keypad/grid';

export type Size = { width: number; height: number };

export type CalculatorLayout = {
  twoPanes: boolean;
  /** The keys do not fit at their smallest, and scroll under the display. */
  scrolls: boolean;
  display: Size;
  /** On a phone the shape row runs on through the margins to the edges of the screen. */
  shapeRowBleed: number;
  progGrid: KeyGrid;
  baseGrid: KeyGrid;
};

const MIN_DISPLAY_HEIGHT = 130;
const MIN_KEY_HEIGHT = 40;
const DISPLAY_SHARE = 0.32;
const BASE_TO_PROG_HEIGHT = 1.28;
const MAX_EDITOR_SCALE = 1.4;
const MAX_PORTRAIT_HEIGHT = 1000;
const MAX_LANDSCAPE_SIZE: Size = { width: 1040, height: 600 };
/** Any narrower, and eight keys side by side would be too thin for a thumb. */
const MIN_LANDSCAPE_WIDTH = 480;

type Heights = { display: number; prog: number; base: number };

/** Heights here include the gap. `height` excludes the shape row. */
function stackedHeights(height: number, gap: number): Heights {
  const touchRow = MIN_TOUCH_SIZE + gap;
  const rows = PROG_ROWS + BASE_ROWS;
  const roomyDisplay = Math.min(height * DISPLAY_SHARE, height - rows * touchRow);
  const display = Math.max(MIN_DISPLAY_HEIGHT + gap, roomyDisplay);
  const keys = height - display;
  const evenRow = Math.min(touchRow, keys / rows);
  const prog = Math.max(evenRow, keys / (PROG_ROWS + BASE_ROWS * BASE_TO_PROG_HEIGHT));
  return { display, prog, base: (keys - PROG_ROWS * prog) / BASE_ROWS };
}

function paneHeights(height: number, gap: number): Heights {
  const base = (height + MIN_TOUCH_SIZE + gap) / BASE_ROWS;
  const roomyProg = Math.max(MIN_TOUCH_SIZE + gap, base / BASE_TO_PROG_HEIGHT);
  const prog = Math.min(roomyProg, (height - MIN_DISPLAY_HEIGHT - gap) / PROG_ROWS);
  return { display: height - PROG_ROWS * prog, prog, base };
}

export function getCalculatorLayout(screen: Size, mirrored: boolean): CalculatorLayout {
  const twoPanes = screen.width > screen.height && screen.width >= MIN_LANDSCAPE_WIDTH;
  const isTight = screen.height < (twoPanes ? 360 : 700);
  const gap = isTight ? 6 : 8;
  const margin = isTight ? 5 : 10;
  const largest = twoPanes
    ? MAX_LANDSCAPE_SIZE
    : { width: MAX_CONTENT_WIDTH, height: MAX_PORTRAIT_HEIGHT };
  const width = Math.min(screen.width - 2 * margin, largest.width);
  const height = Math.min(screen.height - 2 * margin, largest.height);
  const paneWidth = twoPanes ? width / 2 : width;

  const heights = (twoPanes ? paneHeights : stackedHeights)(height - MIN_TOUCH_SIZE - gap, gap);
  const scrolls = Math.min(heights.prog, heights.base) - gap < MIN_KEY_HEIGHT;
  const grid = (rows: number, rowHeight: number): KeyGrid => ({
    columnWidth: paneWidth / KEYS_PER_ROW,
    rowHeight: scrolls ? Math.max(rowHeight, MIN_TOUCH_SIZE + gap) : rowHeight,
    rows,
    gap,
    mirrored,
  });
  return {
    twoPanes,
    scrolls,
    display: { width: paneWidth - gap, height: heights.display - gap },
    shapeRowBleed: !twoPanes && width < largest.width ? margin : 0,
    progGrid: grid(PROG_ROWS, heights.prog),
    baseGrid: grid(BASE_ROWS, heights.base),
  };
}

type Grids = Pick<CalculatorLayout, 'progGrid' | 'baseGrid'>;

/** The calculator's keys, made higher or lower to fill what the Layout Editor's hints leave. */
export function getEditorGrids(
  { twoPanes, progGrid, baseGrid }: CalculatorLayout,
  height: number,
  hintsHeight: number,
): Grids {
  const scaled = (grid: KeyGrid, scale: number): KeyGrid => ({
    ...grid,
    rowHeight: Math.max(
      MIN_KEY_HEIGHT + grid.gap,
      grid.rowHeight * Math.min(scale, MAX_EDITOR_SCALE),
    ),
  });
  const progHeight = gridExtent(progGrid).height;
  const baseHeight = gridExtent(baseGrid).height;
  const underHints = (height - hintsHeight) / (twoPanes ? progHeight : progHeight + baseHeight);
  return {
    progGrid: scaled(progGrid, underHints),
    baseGrid: scaled(baseGrid, twoPanes ? height / baseHeight : underHints),
  };
}

/** The width of a tile with its gap. If not all fit, half of one shows as a hint to scroll. */
export function shapeTilePitch(rowWidth: number, gap: number, tiles: number): number {
  const fitting = rowWidth / (MIN_TOUCH_SIZE + gap);
  return rowWidth / (fitting >= tiles ? tiles : Math.floor(fitting - 0.55) + 0.55);
}
