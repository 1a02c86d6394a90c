/**
 * A calculation is plain data: the numbers and operators that the user entered. Totals, the
 * expression, the tape and the stored form are all derived from it.
 */
import type { Amount, ErrorCode } from './arithmetic';
import {
  type Operand,
  rateOf,
  type UnaryFunction,
  valueOperand,
  type ValueSource,
} from './operand';

export const BINARY_OPERATORS = ['add', 'sub', 'mul', 'div'] as const;
export const MAX_STEPS = 1000;

export type Operator = (typeof BINARY_OPERATORS)[number];

/** A number with the operator before it. Only the first has none. */
export type Step = { operator: Operator | null; operand: Operand };

/** What the next number will get: the operator pressed for it, and a lone minus sign. */
export type Pending = { operator: Operator | null; negative: boolean };

/** `pending` is null while the last step is still being entered. */
export type Draft = { phase: 'draft'; steps: Step[]; pending: Pending | null };
export type Finished = Omit<Draft, 'phase'> & { phase: 'finished' };
export type ValidCalculation = Draft | Finished;
type Failed = { phase: 'failed'; error: ErrorCode; before: ValidCalculation; cause: Command };
export type Calculation = ValidCalculation | Failed;

export type Command =
  | { type: 'digit'; digit: string }
  | { type: 'operator'; operator: Operator }
  | { type: 'function'; name: UnaryFunction }
  | { type: 'value'; value: Operand }
  | { type: 'point' | 'sign' | 'back' | 'deleteNumber' | 'equals' | 'clear' };

export const CLEARED: Draft = {
  phase: 'draft',
  steps: [],
  pending: { operator: null, negative: false },
};

export function valueCommand(amount: Amount, source: ValueSource, origin?: object): Command {
  return { type: 'value', value: valueOperand(amount, source, origin) };
}

export function startWith(operand: Operand): Draft {
  return { phase: 'draft', steps: [{ operator: null, operand }], pending: null };
}

export function isCleared(calculation: Calculation): boolean {
  return (
    calculation.phase === 'draft' &&
    calculation.steps.length === 0 &&
    !calculation.pending?.negative
  );
}

/** In an error, the calculation as it was just before the key that failed. */
export function lastValid(calculation: Calculation): ValidCalculation {
  return calculation.phase === 'failed' ? calculation.before : calculation;
}

/** The step that is still being entered, if there is one. */
export function openStep(calculation: Calculation): Step | undefined {
  return calculation.phase === 'draft' && !calculation.pending
    ? calculation.steps.at(-1)
    : undefined;
}

export function isAdditive(operator: Operator | null): boolean {
  return operator === 'add' || operator === 'sub';
}

/** After + or −, b% is that share of everything to its left. Anywhere else it is only b/100. */
export function isPercentage({ operator, operand }: Step): boolean {
  return isAdditive(operator) && rateOf(operand) !== null;
}
