/** Edits the text of a number being typed. The text may be empty, or only its sign. */
import { ENTRY_DIGITS } from './format';

/** A lone zero before the decimal point does not count. */
function typedDigitCount(text: string): number {
  return text.replace(/^-?0?/, '').replace('.', '').length;
}

/** Whether the keypad could have produced the text. */
export function isTypable(text: string): boolean {
  return /^-?(0|[1-9]\d*)(\.\d*)?$/.test(text) && typedDigitCount(text) <= ENTRY_DIGITS;
}

export function hasNoRoom(text: string): boolean {
  return typedDigitCount(text) >= ENTRY_DIGITS;
}

export function appendDigit(text: string, digit: string): string {
  return hasNoRoom(text) ? text : text.replace(/^(-?)0$/, '$1') + digit;
}

export function appendPoint(text: string): string {
  if (text.includes('.') || hasNoRoom(text)) return text;
  return /\d/.test(text) ? `${text}.` : `${text}0.`;
}

export function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}
