/**
 * Decimal arithmetic whose shown digits are those of exact arithmetic. Each operation returns a
 * finite amount in range, never a negative zero, or throws an error for `attempt` to catch.
 */
import { Decimal } from 'decimal.js';

export type Amount = Decimal;
export type ErrorCode = 'divZero' | 'domain' | 'overflow';

// Twenty working digits would show 1 ÷ 3 × 3 − 1 as −1e-20. With eighty, rounding noise stays far
// enough below the trusted digits to be told from a true remainder.
const WORKING_DIGITS = 80;
const TRUSTED_DIGITS = 40;
const NOISE_ORDERS = 50;
const MAX_EXPONENT = 99;

const Guarded = Decimal.clone({
  precision: WORKING_DIGITS,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -10,
  toExpPos: 15,
});

/** Takes checked text only: decimal.js also accepts `0x10`, `1_000` and `NaN`. */
export function toAmount(text: string): Amount {
  return new Guarded(text);
}

export const ZERO = toAmount('0');
export const PI = toAmount('3.14159265358979');

class ArithmeticError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}

export function attempt<T>(work: () => T, onError: (code: ErrorCode) => T): T {
  try {
    return work();
  } catch (error) {
    if (error instanceof ArithmeticError) return onError(error.code);
    throw error;
  }
}

/** Drops the guard digits, so that 0.4999…9 is rounded and compared as the 0.5 that it is. */
export function trusted(amount: Amount): Amount {
  return amount.toSignificantDigits(TRUSTED_DIGITS);
}

export function isInRange(amount: Amount): boolean {
  return Math.abs(trusted(amount).e) <= MAX_EXPONENT;
}

/** Rounds down just under 1e100, so that a valid amount is never written as one out of range. */
export function roundWithinRange(amount: Amount, digits: number): Amount {
  const rounded = amount.toSignificantDigits(digits);
  return isInRange(rounded) ? rounded : amount.toSignificantDigits(digits, Decimal.ROUND_DOWN);
}

function checked(amount: Amount): Amount {
  if (!isInRange(amount)) throw new ArithmeticError('overflow');
  return amount.isZero() ? ZERO : amount;
}

export function add(left: Amount, right: Amount): Amount {
  if (left.isZero()) return checked(right);
  if (right.isZero()) return checked(left);
  const sum = left.plus(right);
  return Math.max(left.e, right.e) - sum.e > NOISE_ORDERS ? ZERO : checked(sum);
}

export function negate(amount: Amount): Amount {
  return checked(amount.negated());
}

export function multiply(left: Amount, right: Amount): Amount {
  return checked(left.times(right));
}

export function divide(left: Amount, right: Amount): Amount {
  if (right.isZero()) throw new ArithmeticError('divZero');
  return checked(left.dividedBy(right));
}

export function hundredth(amount: Amount): Amount {
  return checked(amount.dividedBy(100));
}

export function squareRoot(amount: Amount): Amount {
  if (amount.lessThan(0)) throw new ArithmeticError('domain');
  return checked(amount.squareRoot());
}
