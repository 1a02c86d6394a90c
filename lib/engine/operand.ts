/** One number of a calculation, as the user entered it, and what the one-number keys do to it. */
import { type Amount, hundredth, multiply, negate, squareRoot, toAmount } from './arithmetic';
import { ENTRY_DIGITS, formatAmount, groupDigits, RESULT_DIGITS } from './format';
import { toggleSign } from './typing';

export const MODIFIERS = ['sqrt', 'square', 'percent', 'negate'] as const;
/**
 * `typed`: entered digit by digit. `given`: entered whole, by a Number key, π or a paste.
 * `recalled`: an earlier result. `derived`: worked out elsewhere, as a shape's area is.
 */
export const SOURCES = ['typed', 'given', 'recalled', 'derived'] as const;
export const MAX_MODIFIERS = 3;

export type Modifier = (typeof MODIFIERS)[number];
export type UnaryFunction = Exclude<Modifier, 'negate'>;
export type ValueSource = Exclude<(typeof SOURCES)[number], 'typed'>;

export type Operand = {
  /** Decimal text with a point, unrounded, before any modifier. */
  text: string;
  source: (typeof SOURCES)[number];
  /** The keys pressed on it since, in order. */
  modifiers: Modifier[];
  /** A key's label, or a shape. The engine only carries it. */
  origin?: object;
};

const MODIFY: Record<Modifier, (amount: Amount) => Amount> = {
  sqrt: squareRoot,
  square: (amount) => multiply(amount, amount),
  percent: hundredth,
  negate,
};

export function typedOperand(text: string): Operand {
  return { text, source: 'typed', modifiers: [] };
}

export function valueOperand(amount: Amount, source: ValueSource, origin?: object): Operand {
  return { text: amount.toString(), source, modifiers: [], origin };
}

export function amountOf({ text, modifiers }: Operand): Amount {
  return modifiers.reduce((amount, modifier) => MODIFY[modifier](amount), toAmount(text));
}

/** Whether digits and ⌫ edit it a character at a time. Any other operand is a value. */
export function isTyped({ source, modifiers }: Operand): boolean {
  return source === 'typed' && modifiers.length === 0;
}

/** Whether it is only a number, with no label, shape or modifier. */
export function isPlain({ origin, modifiers }: Operand): boolean {
  return !origin && modifiers.length === 0;
}

export function isWorkedOut({ source, modifiers }: Operand): boolean {
  return source === 'derived' || modifiers.some((modifier) => modifier !== 'negate');
}

export function digitsShown(operand: Operand): number {
  return operand.source === 'recalled' || isWorkedOut(operand) ? RESULT_DIGITS : ENTRY_DIGITS;
}

/** The number that an operand comes to, as the result line shows it. */
export function formatOperand(operand: Operand): string {
  return isTyped(operand)
    ? groupDigits(operand.text)
    : formatAmount(amountOf(operand), digitsShown(operand));
}

/** Drops what only typing needs: `5.` becomes `5`, and `-0` becomes `0`. */
export function normalized(operand: Operand): Operand {
  return isTyped(operand) ? typedOperand(toAmount(operand.text).toFixed()) : operand;
}

export function withModifier(operand: Operand, modifier: Modifier): Operand {
  // Deeper nesting could not be read, and would let one number grow without limit in storage.
  const inner =
    operand.modifiers.length < MAX_MODIFIERS ? operand : valueOperand(amountOf(operand), 'derived');
  return { ...inner, modifiers: [...inner.modifiers, modifier] };
}

function beforeModifier(operand: Operand, last: Modifier): Operand | null {
  const { modifiers } = operand;
  return modifiers.at(-1) === last ? { ...operand, modifiers: modifiers.slice(0, -1) } : null;
}

/** The 10 of 10%, or null for an operand that does not end in %. */
export function rateOf(operand: Operand): Operand | null {
  return beforeModifier(operand, 'percent');
}

export function negated(operand: Operand): Operand {
  const rate = rateOf(operand);
  if (rate) return withModifier(negated(rate), 'percent');
  // A label or a shape describes the text, so that text must stay as it is.
  if (isPlain(operand)) return { ...operand, text: toggleSign(operand.text) };
  return beforeModifier(operand, 'negate') ?? withModifier(operand, 'negate');
}
