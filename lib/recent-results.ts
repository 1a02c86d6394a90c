/** The list of finished calculations, newest first. */
import type { Finished } from '@/lib/engine/calculation';
import { type Piece, writeLinks } from '@/lib/engine/expression';

export type RecentResult = {
  /** The end of the calculation: at most `OPERANDS_KEPT` operands, so a line stays small. */
  expression: Piece[];
  operands: number;
  /** Unrounded. */
  result: string;
};

export const MAX_RECENT_RESULTS = 100;
export const OPERANDS_KEPT = 6;

/** Null where = worked nothing out: the number was only typed or recalled. */
export function lineFor({ last, result }: Finished): RecentResult | null {
  const { operand, count } = last;
  if (count === 1 && !(operand.kind === 'value' && operand.source === 'derived')) return null;
  const skipped = Math.max(0, count - OPERANDS_KEPT);
  const opening = skipped > 0 ? '…' : '('.repeat(last.brackets);
  return {
    expression: [opening, ...writeLinks(last, skipped)].filter(Boolean),
    operands: count,
    result: result.amount.toString(),
  };
}

export function withNewest(newest: RecentResult[], older: RecentResult[]): RecentResult[] {
  return [...newest, ...older].slice(0, MAX_RECENT_RESULTS);
}
