/** Where a value came from. The engine carries this without reading it. */
import { toAmount } from '@/lib/engine/arithmetic';
import type { Operand } from '@/lib/engine/operand';
import type { SentShape } from '@/lib/geometry/sent-shape';
import type { ProgKey } from '@/lib/keypad/prog-keys';

const isLabel = (origin: object): origin is { label: string } => 'label' in origin;
const isShape = (origin: object): origin is SentShape => 'shapeId' in origin;

export function labelOf({ origin }: Operand): string | null {
  return origin && isLabel(origin) ? origin.label : null;
}

export function shapeOf({ origin }: Operand): SentShape | null {
  return origin && isShape(origin) ? origin : null;
}

/** A label may stand in for its value only while a key with that label still holds that value. */
export function isLabelCurrent(label: string, value: string, keys: ProgKey[]): boolean {
  return keys.some(
    (key) => key.type === 'number' && key.label === label && toAmount(key.value).equals(value),
  );
}
