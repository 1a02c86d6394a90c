/** Corrections made on the tape. Each gives what typing the corrected calculation afresh would. */
import { modifiedOperand } from './advance';
import { attempt, type ErrorCode } from './arithmetic';
import { CLEARED, isPercentage, type Step, type ValidCalculation } from './calculation';
import { splitLines } from './lines';
import { typedOperand } from './operand';
import { tryTotal } from './readout';
import { assertComputable, totalOf } from './totals';

export type EditResult =
  { ok: true; calculation: ValidCalculation } | { ok: false; error: ErrorCode };

function withSteps(original: ValidCalculation, steps: Step[]): EditResult {
  const calculation = steps.length > 0 ? { ...original, steps } : CLEARED;
  // A divisor that is typed only as far as 0 must not block a correction somewhere else.
  const endsMidNumber = steps.at(-1) === original.steps.at(-1) && !tryTotal(original.steps);
  return attempt<EditResult>(
    () => {
      assertComputable(calculation);
      if (!endsMidNumber) totalOf(steps);
      return { ok: true, calculation };
    },
    (error) => ({ ok: false, error }),
  );
}

/** Presses a step's modifiers again, because what % does depends on the operator before it. */
function retyped({ operator, operand }: Step): Step {
  return operand.modifiers.reduce<Step>(
    (step, modifier) => ({ operator, operand: modifiedOperand(step, modifier) }),
    { operator, operand: { ...operand, modifiers: [] } },
  );
}

export function replaceStep(
  calculation: ValidCalculation,
  index: number,
  replacement: Step,
): EditResult {
  const { steps } = calculation;
  if (JSON.stringify(replacement) === JSON.stringify(steps[index]))
    return { ok: true, calculation };
  return withSteps(
    calculation,
    steps.map((step, at) => (at === index ? retyped(replacement) : step)),
  );
}

/** Removes the whole line that holds a step. */
export function removeLine(calculation: ValidCalculation, stepIndex: number): EditResult {
  const { steps } = calculation;
  const [first, ...rest] = splitLines(steps)
    .filter(({ start, end }) => stepIndex < start || stepIndex >= end)
    .flatMap(({ start, end }) => steps.slice(start, end));
  if (!first) return withSteps(calculation, []);
  const canLead = first.operator === null || (first.operator === 'add' && !isPercentage(first));
  const opening = canLead
    ? [{ ...first, operator: null }]
    : [{ operator: null, operand: typedOperand('0') }, first];
  return withSteps(calculation, [...opening, ...rest]);
}
