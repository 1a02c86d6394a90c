/**
 * The finished operands of a calculation, as a list linked from its end. Each link carries the
 * running totals, so a key costs the same at the thousandth operand as at the second.
 */
import { add, type Amount, divide, multiply, negate, ZERO } from './arithmetic';
import { amountOf, type Operand } from './operand';

export type Operator = 'add' | 'sub' | 'mul' | 'div';

export type Link = {
  joint: Joint | null;
  operand: Operand;
  /** Operands up to and including this one. */
  count: number;
  /** Brackets closed so far. They all open at the start, since a percentage takes all to its left. */
  brackets: number;
  /** The total of the terms that no later × or ÷ can reach. */
  sum: Amount;
  /** The signed term that a later × or ÷ would go on with. */
  term: Amount;
};

/** An operator with everything to its left. `sum` is what its right operand cannot reach. */
export type Joint = { left: Link; operator: Operator; sum: Amount };

export function isAdditive(operator: Operator): boolean {
  return operator === 'add' || operator === 'sub';
}

export function totalOf(link: Link): Amount {
  return add(link.sum, link.term);
}

export function join(left: Link, operator: Operator): Joint {
  return { left, operator, sum: isAdditive(operator) ? totalOf(left) : left.sum };
}

/** Whether the part left of the operator needs brackets to be read as it is worked out. */
export function closesBracket({ left, operator }: Joint, right: Operand | null): boolean {
  if (right?.kind === 'percentage') return left.count > 1;
  return left.operand.kind === 'percentage' && !isAdditive(operator);
}

function termAfter({ left, operator }: Joint, amount: Amount): Amount {
  switch (operator) {
    case 'add':
      return amount;
    case 'sub':
      return negate(amount);
    case 'mul':
      return multiply(left.term, amount);
    case 'div':
      return divide(left.term, amount);
  }
}

export function extend(joint: Joint | null, operand: Operand): Link {
  const amount = amountOf(operand);
  if (!joint) return { joint, operand, count: 1, brackets: 0, sum: ZERO, term: amount };
  const link: Link = {
    joint,
    operand,
    count: joint.left.count + 1,
    brackets: joint.left.brackets + Number(closesBracket(joint, operand)),
    sum: joint.sum,
    term: termAfter(joint, amount),
  };
  // a + b% is the product a·(1 + b/100), so a later × or ÷ takes all of it.
  return operand.kind === 'percentage' ? { ...link, sum: ZERO, term: totalOf(link) } : link;
}
