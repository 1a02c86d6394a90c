/** Splits a calculation into the lines of its tape. */
import { type Amount, attempt, negate } from './arithmetic';
import { isAdditive, isPercentage, type Step } from './calculation';
import { runningTotals, stepAmount } from './totals';

export type Line = {
  /** A `factor` is a × or ÷ after a percentage. It takes all the lines above it. */
  kind: 'term' | 'percentage' | 'factor';
  /** The line's steps are `steps.slice(start, end)`. */
  start: number;
  end: number;
};

export function splitLines(steps: Step[]): Line[] {
  const lines: Line[] = [];
  steps.forEach((step, index) => {
    const above = lines.at(-1);
    const end = index + 1;
    if (!above || isAdditive(step.operator)) {
      lines.push({ kind: isPercentage(step) ? 'percentage' : 'term', start: index, end });
    } else if (above.kind === 'term') {
      above.end = end;
    } else {
      lines.push({ kind: 'factor', start: index, end });
    }
  });
  return lines;
}

/** The index of the line that holds a step. */
export function lineIndexOf(steps: Step[], stepIndex: number): number {
  return splitLines(steps.slice(0, stepIndex + 1)).length - 1;
}

/** What each line adds or subtracts, or for a factor the total that it makes. */
export function lineAmounts(steps: Step[], lines: Line[]): (Amount | null)[] {
  // Only an open last number can fail, as a divisor does while it is still 0.
  const totals = attempt(
    () => runningTotals(steps),
    () => runningTotals(steps.slice(0, -1)),
  );
  return lines.map(({ kind, start, end }) => {
    const first = steps[start];
    const total = totals[end - 1];
    if (!first || !total) return null;
    if (kind === 'percentage') return stepAmount(first, totals[start - 1]);
    return first.operator === 'sub' ? negate(total.term) : total.term;
  });
}
