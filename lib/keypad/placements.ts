/** The position and colour of each base key. */
import { type ColorIndex, NEUTRAL } from '@/constants/key-colors';
import { BASE_KEY_IDS, type BaseKeyId } from './base-keys';
import { WIDE_POSITION } from './grid';

export type Placement = { keyId: BaseKeyId; position: number; colorIndex: ColorIndex };

export const DEFAULT_PLACEMENTS: Placement[] = BASE_KEY_IDS.map((keyId, index) => ({
  keyId,
  position: index > WIDE_POSITION ? index + 1 : index,
  colorIndex: NEUTRAL,
}));

/** Puts a key at a position, and the key that was there in its place. */
export function swapInto(placements: Placement[], keyId: BaseKeyId, position: number): Placement[] {
  const moved = placements.find((placement) => placement.keyId === keyId);
  const displaced = placements.find((placement) => placement.position === position);
  if (!moved || !displaced || moved === displaced) return placements;
  return placements.map((placement) => {
    if (placement === moved) return { ...moved, position };
    return placement === displaced ? { ...displaced, position: moved.position } : placement;
  });
}

export function recolor(
  placements: Placement[],
  keyId: BaseKeyId,
  colorIndex: ColorIndex,
): Placement[] {
  return placements.map((placement) =>
    placement.keyId === keyId ? { ...placement, colorIndex } : placement,
  );
}

/** The order in which Tab and a screen reader should meet the keys. */
export function inGridOrder(placements: Placement[]): Placement[] {
  return [...placements].sort((first, second) => first.position - second.position);
}

/** Makes the changes from `before` to `after` in `placements`, which may have been read since. */
export function mergePlacements(
  placements: Placement[],
  before: Placement[],
  after: Placement[],
): Placement[] {
  // Copying a changed position over could put two keys in one place. A swap cannot.
  return after.reduce((merged, { keyId, position, colorIndex }) => {
    const old = before.find((placement) => placement.keyId === keyId);
    const moved = position === old?.position ? merged : swapInto(merged, keyId, position);
    return colorIndex === old?.colorIndex ? moved : recolor(moved, keyId, colorIndex);
  }, placements);
}
