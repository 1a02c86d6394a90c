/**
 * The one reader for numbers that people type or paste, in either language. It reads text or names
 * why it won't; it never drops a visible character and guesses.
 */
import { type Amount, isInRange, toAmount } from '@/lib/engine/arithmetic';
import { ENTRY_DIGITS } from '@/lib/engine/format';
import type { Language } from '@/lib/settings';
import { decimalSeparator } from '@/lib/translate';
import { INVISIBLE, normalizeNumberText } from './number-text';

type NumberError =
  | 'empty'
  | 'tooLong'
  | 'fraction'
  | 'calculation'
  | 'severalNumbers'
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
  /** The other reading, where the decimal mark could be grouping thousands. */
  asThousands: Amount | null;
};
export type NumberRefusal =
  { ok: false; error: NumberError } | { ok: false; error: 'percent'; rate: Amount };
export type NumberReading = ParsedNumber | NumberRefusal;

const MAX_TEXT_LENGTH = 64;
const LETTERS = '[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u017f]+';
const UNIT = `${LETTERS}[²³23.]?`;
const CURRENCY = '(?:[$£¥\u20a0-\u20bf]|eur|czk|usd|gbp|pln|huf|chf|kč|zł|ft)';
/** A currency at one end, and perhaps a unit that the price is for: `-$12.50`, `24,90 €/m²`. */
const PRICE = new RegExp(
  `^(?:([+-]?) ?${CURRENCY} ?(.*?)|(.*?) ?${CURRENCY})(?: ?/ ?${UNIT})?$`,
  'i',
);
const NUMBER = /^([+-]?) ?([.,]?\d[\d., ]*(?:[.,]-+)?)(?:e([+-]?\d+))?$/i;

/** Ways to write the digits, as whole part, decimal mark and fraction. The first to fit decides. */
const DIGIT_PATTERNS = [
  /^(\d*)(?:([.,])(?:(\d*)|-+))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:([.,])(?:(\d*)|-+))?$/,
  // These two take no bare last mark: in `2,375.` it may be the end of a sentence.
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:(\.)(?:(\d+)|-+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:(,)(?:(\d+)|-+))?$/,
];

/** A gap between cells or columns, after a digit or a dash and before another digit. */
const CELL_BOUNDARIES = [
  /[\d\u2010-\u2014\u2212-]\D*([\t-\r\u0085\u2028\u2029]|\s\s)\D*\d/,
  new RegExp(`\\d\\D*${INVISIBLE}\\D*\\d`),
];

/** What text that is no number looks like instead. The first to fit decides. */
const LOOKALIKES: [RegExp, NumberError][] = [
  [/\d ?[/\u2044] ?\d|[¼-¾\u2150-\u215e]/, 'fraction'],
  [/[\d)] ?[-+*x×·:÷=^] ?[(\d]/i, 'calculation'],
  [/\d\D*[ ;|][^\da-z]*\d/i, 'severalNumbers'],
  [new RegExp(`\\d\\D*${UNIT}$`, 'i'), 'unit'],
];

function refuse(error: NumberError): NumberRefusal {
  return { ok: false, error };
}

function refuseLookalike(text: string, language: Language): NumberRefusal {
  const rate = text.endsWith('%') ? parseLongNumber(text.slice(0, -1), language) : null;
  if (rate?.ok) return { ok: false, error: 'percent', rate: rate.amount };
  return refuse(LOOKALIKES.find(([pattern]) => pattern.test(text))?.[1] ?? 'notANumber');
}

/** Reads a number however many digits it has, for a caller that rounds it and says so. */
export function parseLongNumber(raw: string, language: Language): NumberReading {
  if (raw.length > MAX_TEXT_LENGTH) return refuse('tooLong');
  // Normalizing would join two cells, 12 and 345, into 12 345.
  if (CELL_BOUNDARIES.some((boundary) => boundary.test(raw))) return refuse('severalNumbers');
  const text = normalizeNumberText(raw);
  if (text === '') return refuse('empty');

  const bare = text.replace(PRICE, '$1$2$3');
  const [, sign, digits, exponent] = NUMBER.exec(bare) ?? [];
  if (digits === undefined) return refuseLookalike(text, language);
  const parts = DIGIT_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!parts) return refuse(digits.includes(' ') ? 'severalNumbers' : 'separators');

  const [, whole = '', mark, fraction] = parts;
  const isZero = !/[1-9]/.test(digits);
  const written =
    (sign === '-' && !isZero ? '-' : '') +
    (whole.replace(/\D/g, '').replace(/^0+/, '') || '0') +
    (fraction ? `.${fraction}` : '') +
    (exponent && !isZero ? `e${exponent.replace('+', '')}` : '');
  const amount = toAmount(written);
  if (!isInRange(amount) || amount.isZero() !== isZero) return refuse('outOfRange');

  // A price can come from any country, so the user's language says nothing about its mark.
  const isMarkInDoubt = mark !== decimalSeparator(language) || bare !== text;
  const couldBeThousands = isMarkInDoubt && !exponent && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return { ok: true, amount, written, asThousands: couldBeThousands ? amount.times(1000) : null };
}

export function parseNumberText(raw: string, language: Language): NumberReading {
  const reading = parseLongNumber(raw, language);
  return reading.ok && reading.amount.precision() > ENTRY_DIGITS
    ? refuse('tooManyDigits')
    : reading;
}
