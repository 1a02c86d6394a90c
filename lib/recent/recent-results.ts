/** The list of finished and wiped calculations, newest first. */
import { isAdditive, type ValidCalculation } from '@/lib/engine/calculation';
import { writeSteps } from '@/lib/engine/expression';
import { splitLines } from '@/lib/engine/lines';
import { isWorkedOut } from '@/lib/engine/operand';
import { tryTotal } from '@/lib/engine/readout';
import type { SentShape } from '@/lib/geometry/sent-shape';
import { shapeOf } from '@/lib/tape/origin';
import { ELLIPSIS, mergePieces, type Piece, stepPieces } from '@/lib/tape/pieces';

/** Format 1 stored only the first three fields. */
export type RecentResult = {
  /** The end of the calculation, after an ellipsis if that is not all of it. */
  expression: Piece[];
  operands: number;
  /** Unrounded. Null for an unfinished calculation that has no subtotal. */
  result: string | null;
  lines?: number;
  /** Set where the calculation is one shape and nothing else. */
  shape?: SentShape;
  unfinished?: boolean;
  /** The whole calculation, serialized. It is not read until it is reopened. */
  calculation?: string;
};

export const MAX_RECENT_RESULTS = 100;
/** Android cannot read a storage row over 2 MB, and each = writes the whole list. */
const MAX_STORED_BYTES = 256_000;
const MAX_STEPS_SHOWN_WHOLE = 6;
const STEPS_IN_SUMMARY = 4;

/** A number that was only typed or recalled is not worth a line. */
export function isWorthListing({ phase, steps }: ValidCalculation): boolean {
  return (
    steps.length > 1 || (phase === 'finished' && steps.some(({ operand }) => isWorkedOut(operand)))
  );
}

function summarize(calculation: ValidCalculation): Piece[] {
  const closed: ValidCalculation = { ...calculation, phase: 'finished' };
  if (closed.steps.length <= MAX_STEPS_SHOWN_WHOLE)
    return writeSteps(closed, Infinity).flatMap(stepPieces);
  const last = writeSteps(closed, STEPS_IN_SUMMARY);
  const termStart = last.findIndex(({ step }) => isAdditive(step.operator));
  return [ELLIPSIS, ...last.slice(Math.max(0, termStart)).flatMap(stepPieces)];
}

export function toRecentResult(calculation: ValidCalculation, serialized: string): RecentResult {
  const { phase, steps } = calculation;
  const only = steps.length === 1 ? steps[0]?.operand : undefined;
  const shape = only?.modifiers.length === 0 ? shapeOf(only) : null;
  return {
    expression: mergePieces(summarize(calculation)),
    operands: steps.length,
    result: tryTotal(steps)?.toString() ?? null,
    lines: splitLines(steps).length,
    ...(shape && { shape }),
    ...(phase === 'draft' && { unfinished: true }),
    calculation: serialized,
  };
}

export function withoutCalculation(item: RecentResult): RecentResult {
  return item.calculation === undefined ? item : { ...item, calculation: undefined };
}

type StoredSize = { summary: number; calculation: number };
const storedSizes = new WeakMap<RecentResult, StoredSize>();

function byteLength(item: RecentResult): number {
  return new TextEncoder().encode(`${JSON.stringify(item)},`).length;
}

function storedSize(item: RecentResult): StoredSize {
  let size = storedSizes.get(item);
  if (!size) {
    const summary = byteLength(withoutCalculation(item));
    size = { summary, calculation: byteLength(item) - summary };
    storedSizes.set(item, size);
  }
  return size;
}

/** To keep the list small enough to store, its oldest lines give up their full calculation. */
export function withNewest(newest: RecentResult, older: RecentResult[]): RecentResult[] {
  const items = [newest, ...older].slice(0, MAX_RECENT_RESULTS);
  const room = items.reduce(
    (left, item) => left - storedSize(item).summary,
    MAX_STORED_BYTES - '[]'.length,
  );
  let used = 0;
  return items.map((item) => {
    const { calculation } = storedSize(item);
    // One that could not fit even alone does not cost the others theirs.
    if (calculation > room) return withoutCalculation(item);
    used += calculation;
    return used > room ? withoutCalculation(item) : item;
  });
}
