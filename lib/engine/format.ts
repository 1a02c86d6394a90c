/** Writes amounts for people to read. The decimal mark is always a point here; `localize` changes it. */
import { type Amount, roundWithinRange, trusted } from './arithmetic';

export const ENTRY_DIGITS = 15;
export const RESULT_DIGITS = 12;
export const MINUS = '−';
export const GROUP_GAP = '\u00a0';

/** Groups the whole digits of plain decimal text, and leaves every digit as it is. */
export function groupDigits(text: string): string {
  return text
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, GROUP_GAP))
    .replace(/^-/, MINUS);
}

export function formatScientific(amount: Amount): string {
  return groupDigits(amount.toExponential().replace('+', ''));
}

export function formatAmount(amount: Amount, digits: number = RESULT_DIGITS): string {
  const exact = trusted(amount);
  const size = exact.abs();
  const rounded = roundWithinRange(exact, digits);
  const scientific = size.greaterThan(1e15) || (size.lessThan(1e-9) && !size.isZero());
  return scientific ? formatScientific(rounded) : groupDigits(rounded.toFixed());
}

/** The sign to put before a result: `≈` when its twelve digits are not all of it. */
export function equalitySign(amount: Amount): '=' | '≈' {
  return trusted(amount).precision() > RESULT_DIGITS ? '≈' : '=';
}
