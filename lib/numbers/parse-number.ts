/**
 * The one reader for numbers that people type or paste, in either language. It reads text or names
 * why it won't; it never drops a visible character and guesses.
 */
import { type Amount, isInRange, toAmount } from '@/lib/engine/arithmetic';
import { ENTRY_DIGITS } from '@/lib/engine/format';
import type { Language } from '@/lib/settings';
import { decimalSeparator } from '@/lib/translate';

export type NumberError =
  | 'empty'
  | 'tooLong'
  | 'percent'
  | 'fraction'
  | 'unit'
  | 'separators'
  | 'notANumber'
  | 'outOfRange'
  | 'tooManyDigits';

export type ParsedNumber = {
  ok: true;
  amount: Amount;
  /** Decimal text with a point. It keeps the zeros of `24.90` and the exponent of `1.5e15`. */
  written: string;
  /** The other reading, where the decimal mark is the other language's and could be grouping. */
  asThousands: Amount | null;
};
export type NumberReading = ParsedNumber | { ok: false; error: NumberError };

const MAX_TEXT_LENGTH = 64;
// Direction marks and zero-width spaces come along, unseen, with numbers copied from other apps.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2014\u2212]/g;
const CURRENCY = '[$£¥\u20a0-\u20bf]';
const CURRENCY_AT_AN_END = new RegExp(`^([+-]?) ?${CURRENCY} ?| ?${CURRENCY}$`);
const NUMBER = /^([+-]?) ?([.,]?\d[\d., ]*)(?:e([+-]?\d+))?$/i;

/** Ways to write the digits, as whole part, decimal mark and fraction. The first to fit decides. */
const DIGIT_PATTERNS = [
  /^(\d*)(?:([.,])(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:([.,])(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:(\.)(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:(,)(\d*))?$/,
];

function refuse(error: NumberError): NumberReading {
  return { ok: false, error };
}

/** One kind of space and of minus, and nothing unseen. */
function cleaned(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').replace(DASHES, '-').trim();
}

function whyNotANumber(text: string): NumberError {
  if (/\d ?%$/.test(text)) return 'percent';
  if (/\d ?[/\u2044] ?\d|[¼-¾\u2150-\u215e]/.test(text)) return 'fraction';
  if (/\d ?[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u017f]+[²³]?$/i.test(text)) return 'unit';
  return 'notANumber';
}

/** Reads a number however many digits it has, for a caller that rounds it and says so. */
export function parseLongNumber(raw: string, language: Language): NumberReading {
  if (raw.length > MAX_TEXT_LENGTH) return refuse('tooLong');
  // Two spreadsheet cells, 12 and 345, must not be read as 12 345.
  if (/\d\s*[\t\r\n]\s*\d/.test(raw)) return refuse('separators');
  const text = cleaned(raw);
  if (text === '') return refuse('empty');

  const [, sign, digits, exponent] = NUMBER.exec(text.replace(CURRENCY_AT_AN_END, '$1')) ?? [];
  if (digits === undefined) return refuse(whyNotANumber(text));
  const parts = DIGIT_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!parts) return refuse('separators');

  const [, whole = '', mark, fraction] = parts;
  const isZero = !/[1-9]/.test(digits);
  const written =
    (sign === '-' && !isZero ? '-' : '') +
    (whole.replace(/\D/g, '').replace(/^0+/, '') || '0') +
    (fraction ? `.${fraction}` : '') +
    (exponent && !isZero ? `e${exponent.replace('+', '')}` : '');
  const amount = toAmount(written);
  if (!isInRange(amount) || amount.isZero() !== isZero) return refuse('outOfRange');

  const couldBeThousands =
    mark !== decimalSeparator(language) && !exponent && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return { ok: true, amount, written, asThousands: couldBeThousands ? amount.times(1000) : null };
}

export function parseNumberText(raw: string, language: Language): NumberReading {
  const reading = parseLongNumber(raw, language);
  return reading.ok && reading.amount.precision() > ENTRY_DIGITS
    ? refuse('tooManyDigits')
    : reading;
}

/** What a field's ± does to its text, which need not be a number yet. */
export function withOppositeSign(raw: string): string {
  const [, before = '', sign, rest = ''] = /^(?:([^\d.,+-]*)([+-]))?(.*)$/.exec(cleaned(raw)) ?? [];
  return `${sign === '-' ? '' : '-'}${before}${rest}`;
}

/** Whether the text is only how a number starts, as `-` and `0,` are on the way to `-0,5`. */
export function isUnfinished(raw: string): boolean {
  return /^-?0*[.,]?0*$/.test(cleaned(raw));
}
