/** The operands of a calculation, and what the one-operand keys do to them. */
import { type Amount, hundredth, multiply, negate, squareRoot, toAmount } from './arithmetic';
import { ENTRY_DIGITS, formatAmount, groupDigits, RESULT_DIGITS } from './format';
import { toggleSign } from './typing';

export type UnaryFunction = 'sqrt' | 'square' | 'percent';

/** How the expression line writes a value. It never takes part in the arithmetic. */
export type Notation =
  | { kind: 'numeral'; text: string }
  | { kind: 'label'; label: string }
  | { kind: 'applied'; applied: UnaryFunction | 'negate'; inner: Notation; depth: number };

/**
 * `given`: a number that someone wrote, such as a Number key, π or a paste.
 * `recalled`: an earlier result. `derived`: just worked out, by a function or outside the engine.
 */
export type Source = 'given' | 'recalled' | 'derived';

type Typed = { kind: 'typed'; text: string };
export type Value = { kind: 'value'; amount: Amount; source: Source; notation: Notation };
/** A percentage after + or −: `amount` is `rate` per cent of everything to its left. */
type Percentage = { kind: 'percentage'; amount: Amount; rate: Value };
export type Plain = Typed | Value;
export type Operand = Plain | Percentage;

const MAX_NESTING = 3;

const UNARY_FUNCTIONS: Record<UnaryFunction, (amount: Amount) => Amount> = {
  sqrt: squareRoot,
  square: (amount) => multiply(amount, amount),
  percent: hundredth,
};

export function digitsShown(source: Source): number {
  return source === 'given' ? ENTRY_DIGITS : RESULT_DIGITS;
}

export function valueOf(amount: Amount, source: Source, label: string | null = null): Value {
  const notation: Notation =
    label === null
      ? { kind: 'numeral', text: formatAmount(amount, digitsShown(source)) }
      : { kind: 'label', label };
  return { kind: 'value', amount, source, notation };
}

export function amountOf(operand: Operand): Amount {
  return operand.kind === 'typed' ? toAmount(operand.text) : operand.amount;
}

/** Typed text without what only typing needs: `5.` becomes `5`, and `-0` becomes `0`. */
export function normalized(operand: Typed): Typed {
  return { kind: 'typed', text: amountOf(operand).toFixed() };
}

function asValue(operand: Plain): Value {
  if (operand.kind === 'value') return operand;
  const notation: Notation = { kind: 'numeral', text: groupDigits(normalized(operand).text) };
  return { kind: 'value', amount: amountOf(operand), source: 'given', notation };
}

export function notationAfter(applied: UnaryFunction | 'negate', operand: Plain): Notation {
  const { notation, amount, source } = asValue(operand);
  const depth = notation.kind === 'applied' ? notation.depth + 1 : 1;
  if (depth > MAX_NESTING) return notationAfter(applied, valueOf(amount, source));
  return { kind: 'applied', applied, inner: notation, depth };
}

export function applyFunction(name: UnaryFunction, operand: Plain): Value {
  const amount = UNARY_FUNCTIONS[name](amountOf(operand));
  return { kind: 'value', amount, source: 'derived', notation: notationAfter(name, operand) };
}

export function percentageOf(whole: Amount, rate: Plain): Percentage {
  return {
    kind: 'percentage',
    amount: multiply(whole, hundredth(amountOf(rate))),
    rate: asValue(rate),
  };
}

export function negatedValue(value: Value): Value {
  const { notation, source } = value;
  const amount = negate(value.amount);
  if (notation.kind === 'numeral') return valueOf(amount, source);
  const undoesNegation = notation.kind === 'applied' && notation.applied === 'negate';
  return {
    ...value,
    amount,
    notation: undoesNegation ? notation.inner : notationAfter('negate', value),
  };
}

export function negated(operand: Operand): Operand {
  switch (operand.kind) {
    case 'typed':
      return { kind: 'typed', text: toggleSign(operand.text) };
    case 'value':
      return negatedValue(operand);
    case 'percentage':
      return {
        kind: 'percentage',
        amount: negate(operand.amount),
        rate: negatedValue(operand.rate),
      };
  }
}
