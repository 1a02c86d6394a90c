/** Writes a calculation out, for the display, the tape and recent results. */
import { draftOf, modifyOpenNumber } from './advance';
import {
  type Calculation,
  isAdditive,
  isPercentage,
  openStep,
  type Operator,
  type Step,
  type ValidCalculation,
} from './calculation';
import { equalitySign, MINUS } from './format';
import { formatOperand, type Modifier, normalized, type Operand } from './operand';
import { totalOf } from './totals';

/** `√(9²)` is `√(`, `9` and `²)`. The number stands apart so that a label can take its place. */
export type WrittenOperand = { before: string; number: string; after: string };

/** A step as the expression writes it: `before` has its operator, and `after` any closing bracket. */
export type WrittenStep = WrittenOperand & { step: Step };

export const OPERATOR_SIGNS: Record<Operator, string> = {
  add: '+',
  sub: MINUS,
  mul: '×',
  div: '÷',
};

const AFFIXES: Record<Modifier, [string, string]> = {
  sqrt: ['√', ''],
  square: ['', '²'],
  percent: ['', '%'],
  negate: [MINUS, ''],
};

export function writeOperand(operand: Operand): WrittenOperand {
  const number = formatOperand(normalized({ ...operand, modifiers: [] }));
  return operand.modifiers.reduce(
    ({ before, after }, modifier, index) => {
      const [prefix, suffix] = AFFIXES[modifier];
      const needsBrackets = index > 0 || (number.startsWith(MINUS) && modifier !== 'percent');
      return needsBrackets
        ? { before: `${prefix}(${before}`, number, after: `${after})${suffix}` }
        : { before: prefix, number, after: suffix };
    },
    { before: '', number, after: '' },
  );
}

/** Whether all up to a step needs brackets to be read as it is worked out: `(12 + 8) + 23%`. */
function closesBracket(
  { steps, pending, phase }: ValidCalculation,
  step: Step,
  index: number,
): boolean {
  const next = steps[index + 1];
  if (next && isPercentage(next)) return index > 0;
  const operator = (next ?? (phase === 'draft' ? pending : null))?.operator;
  return operator !== undefined && !isAdditive(operator) && isPercentage(step);
}

/** The last `count` steps. Their brackets all open at the very start, which is the caller's to write. */
export function writeSteps(calculation: ValidCalculation, count: number): WrittenStep[] {
  const start = Math.max(0, calculation.steps.length - count);
  return calculation.steps.slice(start).map((step, offset) => {
    const { operator, operand } = step;
    const { before, number, after } = writeOperand(operand);
    const showsAsTyped = step === openStep(calculation) && operand.modifiers.length === 0;
    return {
      step,
      before: operator ? ` ${OPERATOR_SIGNS[operator]} ${before}` : before,
      number: showsAsTyped ? formatOperand(operand) : number,
      after: closesBracket(calculation, step, start + offset) ? `${after})` : after,
    };
  });
}

/** What follows the last number: = or ≈, or an operator and a lone sign. */
export function writeEnding({ phase, steps, pending }: ValidCalculation): string {
  if (phase === 'finished') return ` ${equalitySign(totalOf(steps))}`;
  const operator = pending?.operator ? ` ${OPERATOR_SIGNS[pending.operator]} ` : '';
  return pending?.negative ? operator + MINUS : operator.trimEnd();
}

/** In an error the expression shows what was tried, with the function that failed. */
export function attemptedCalculation(calculation: Calculation): ValidCalculation {
  if (calculation.phase !== 'failed') return calculation;
  const { before, cause } = calculation;
  return cause.type === 'function'
    ? modifyOpenNumber(draftOf(before), cause.name)
    : draftOf(before);
}
