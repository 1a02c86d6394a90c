/** What the result line and the subtotal line show for a calculation. */
import { type Amount, attempt, trusted } from './arithmetic';
import { type Calculation, isPercentage, type Step } from './calculation';
import { RESULT_DIGITS } from './format';
import {
  amountOf,
  formatOperand,
  normalized,
  type Operand,
  typedOperand,
  valueOperand,
} from './operand';
import { runningTotals, stepAmount, totalOf } from './totals';

/** The number on the result line, unrounded. There is none when cleared or in an error. */
export function shownOperand(calculation: Calculation): Operand | null {
  if (calculation.phase === 'failed') return null;
  const { phase, steps, pending } = calculation;
  if (phase === 'finished') return valueOperand(totalOf(steps), 'recalled');
  if (pending?.negative) return typedOperand('-0');
  const last = steps.at(-1);
  if (!last) return null;
  if (!isPercentage(last)) return pending ? normalized(last.operand) : last.operand;
  const amount = pending
    ? totalOf(steps)
    : stepAmount(last, runningTotals(steps.slice(0, -1)).at(-1));
  return valueOperand(amount, 'derived');
}

export function shownAmount(calculation: Calculation): Amount | null {
  const operand = shownOperand(calculation);
  return operand && amountOf(operand);
}

export function resultText(calculation: Calculation): string {
  const operand = shownOperand(calculation);
  return operand ? formatOperand(operand) : '0';
}

/** What = would give, unless that would be an error. */
export function tryTotal(steps: Step[]): Amount | null {
  return attempt(
    () => totalOf(steps),
    () => null,
  );
}

/** There is a subtotal while a calculation of two or more numbers is unfinished. */
export function subtotalOf(calculation: Calculation): Amount | null {
  return calculation.phase === 'draft' && calculation.steps.length > 1
    ? tryTotal(calculation.steps)
    : null;
}

/** The result to two decimals, such as `48.70`, where it shows more and is at least a cent. */
export function resultInCents(calculation: Calculation): string | null {
  if (calculation.phase !== 'finished') return null;
  const result = trusted(totalOf(calculation.steps));
  const shown = result.toSignificantDigits(RESULT_DIGITS);
  return shown.decimalPlaces() > 2 && !shown.abs().lessThan('0.01') ? result.toFixed(2) : null;
}
