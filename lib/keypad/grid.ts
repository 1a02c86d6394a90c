/**
 * Where keys stand. Cells touch one another and each holds half the gap around its key, so no
 * touch on the keypad falls between keys. Left-handed mirroring happens here and is never stored.
 */
export type KeyGrid = {
  columnWidth: number;
  rowHeight: number;
  rows: number;
  gap: number;
  mirrored: boolean;
};
type Point = { x: number; y: number };
type CellBox = { left: number; top: number; width: number; height: number };

export const KEYS_PER_ROW = 4;
export const PROG_ROWS = 2;
export const BASE_ROWS = 5;
/** The key here is double width, and covers the next position too. */
export const WIDE_POSITION = 16;

export function cellAt(position: number, grid: KeyGrid): CellBox {
  const span = position === WIDE_POSITION ? 2 : 1;
  const column = position % KEYS_PER_ROW;
  return {
    left: (grid.mirrored ? KEYS_PER_ROW - column - span : column) * grid.columnWidth,
    top: Math.floor(position / KEYS_PER_ROW) * grid.rowHeight,
    width: span * grid.columnWidth,
    height: grid.rowHeight,
  };
}

export function positionAt({ x, y }: Point, grid: KeyGrid): number | null {
  'worklet';
  const column = Math.floor(x / grid.columnWidth);
  const row = Math.floor(y / grid.rowHeight);
  if (column < 0 || column >= KEYS_PER_ROW || row < 0 || row >= grid.rows) return null;
  const position = row * KEYS_PER_ROW + (grid.mirrored ? KEYS_PER_ROW - 1 - column : column);
  return position === WIDE_POSITION + 1 ? WIDE_POSITION : position;
}

export function gridExtent(grid: KeyGrid): { width: number; height: number } {
  return { width: KEYS_PER_ROW * grid.columnWidth, height: grid.rows * grid.rowHeight };
}

/** The size of the key that a cell holds. */
export function capSize(cell: CellBox, { gap }: KeyGrid): { width: number; height: number } {
  return { width: cell.width - gap, height: cell.height - gap };
}
