/** Small operations on text that is, or is on its way to being, a number. */

/** Direction marks and zero-width spaces, which come along with numbers copied from other apps. */
export const INVISIBLE = '[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]';

const INVISIBLE_CHARACTERS = new RegExp(INVISIBLE, 'g');
const DASHES = /[\u2010-\u2014\u2212]/g;

/** Leaves one kind of space and of minus, and no invisible character. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\u0085]+/g, ' ')
    .replace(DASHES, '-')
    .trim();
}

/** What a field's ± does to its text, which need not be a number yet. */
export function withOppositeSign(raw: string): string {
  const [, before = '', sign, rest = ''] =
    /^(?:([^\d.,+-]*)([+-]))?(.*)$/.exec(normalizeNumberText(raw)) ?? [];
  return `${sign === '-' ? '' : '-'}${before}${rest}`;
}

/** Whether the text is only how a number starts, as `-` and `0,` are on the way to `-0,5`. */
export function isUnfinished(raw: string): boolean {
  return /^-?0*[.,]?0*$/.test(normalizeNumberText(raw));
}
