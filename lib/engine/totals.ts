/** Works a calculation out. Whatever here meets an arithmetic error throws it, for `attempt`. */
import { add, type Amount, divide, multiply, negate, ZERO } from './arithmetic';
import {
  isAdditive,
  isPercentage,
  openStep,
  type Step,
  type ValidCalculation,
} from './calculation';
import { amountOf } from './operand';

/** The total after a step is `sum + term`. A later × or ÷ acts on `term` alone. */
type RunningTotal = { sum: Amount; term: Amount };

const START: RunningTotal = { sum: ZERO, term: ZERO };

/** Steps never change, so a key at the thousandth number works out only that one. */
const totalsByStep = new WeakMap<Step, { before: RunningTotal; after: RunningTotal }>();

function close({ sum, term }: RunningTotal): Amount {
  return add(sum, term);
}

/** What a step's number stands for. For a percentage, that depends on the total before it. */
export function stepAmount(step: Step, before: RunningTotal = START): Amount {
  const amount = amountOf(step.operand);
  return isPercentage(step) ? multiply(close(before), amount) : amount;
}

function applyStep(before: RunningTotal, step: Step): RunningTotal {
  const amount = stepAmount(step, before);
  if (step.operator === 'mul') return { sum: before.sum, term: multiply(before.term, amount) };
  if (step.operator === 'div') return { sum: before.sum, term: divide(before.term, amount) };
  const after = { sum: close(before), term: step.operator === 'sub' ? negate(amount) : amount };
  // a + b% is the product a·(1 + b/100), so a later × or ÷ takes all of it.
  return isPercentage(step) ? { sum: ZERO, term: close(after) } : after;
}

/** The running total after each step. */
export function runningTotals(steps: Step[]): RunningTotal[] {
  let before = START;
  return steps.map((step) => {
    let known = totalsByStep.get(step);
    if (known?.before !== before) {
      known = { before, after: applyStep(before, step) };
      totalsByStep.set(step, known);
    }
    before = known.after;
    return known.after;
  });
}

export function totalOf(steps: Step[]): Amount {
  return close(runningTotals(steps).at(-1) ?? START);
}

/**
 * Throws the error that typing the calculation would have met. A number that is still open is not
 * applied yet, so that `5 ÷ 0.5` can be typed, and nor is a term that a × or ÷ goes on with.
 */
export function assertComputable(calculation: ValidCalculation): void {
  const { phase, steps, pending } = calculation;
  const open = openStep(calculation);
  const settled = runningTotals(open ? steps.slice(0, -1) : steps).at(-1) ?? START;
  if (phase === 'finished' || isAdditive((open ?? pending)?.operator ?? null)) close(settled);
  if (open) stepAmount(open, settled);
}
