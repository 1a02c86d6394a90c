/** What the result line and the subtotal line show for a calculation. */
import { type Amount, attempt } from './arithmetic';
import { type Calculation, type Draft, lastLink, operandCount } from './calculation';
import { type Link, totalOf } from './chain';
import { formatAmount, groupDigits } from './format';
import { digitsShown, normalized, type Plain, valueOf } from './operand';

function shownBeforeOperator(link: Link): Plain {
  const { operand } = link;
  if (operand.kind === 'percentage') return valueOf(totalOf(link), 'derived');
  return operand.kind === 'typed' ? normalized(operand) : operand;
}

/** The number on the result line, unrounded. There is none when cleared or in an error. */
export function shownOperand(calculation: Calculation): Plain | null {
  if (calculation.phase === 'failed') return null;
  if (calculation.phase === 'finished') return calculation.result;
  const { entry, pending } = calculation;
  switch (entry.kind) {
    case 'none':
      return pending && shownBeforeOperator(pending.left);
    case 'sign':
      return { kind: 'typed', text: '-0' };
    case 'percentage':
      return valueOf(entry.amount, 'derived');
    default:
      return entry;
  }
}

export function resultText(calculation: Calculation): string {
  const operand = shownOperand(calculation);
  if (!operand) return '0';
  return operand.kind === 'typed'
    ? groupDigits(operand.text)
    : formatAmount(operand.amount, digitsShown(operand.source));
}

export function hasSubtotal(calculation: Calculation): calculation is Draft {
  return calculation.phase === 'draft' && operandCount(calculation) > 1;
}

/** What = would give now, unless that would be an error. */
export function subtotalOf(draft: Draft): Amount | null {
  return attempt(
    () => {
      const last = lastLink(draft);
      return last && totalOf(last);
    },
    () => null,
  );
}
