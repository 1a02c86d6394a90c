/** What is written on a key, and what a screen reader calls it. */
import { KEY_COLORS } from '@/constants/key-colors';
import { type Amount, toAmount } from '@/lib/engine/arithmetic';
import { OPERATOR_SIGNS } from '@/lib/engine/expression';
import { MINUS } from '@/lib/engine/format';
import { fitNumber } from '@/lib/layout/fit-number';
import { formatLocalAmount, localize } from '@/lib/numbers/localize';
import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';
import { type BaseKeyId, isDigitKey } from './base-keys';
import { cellAt, type KeyGrid } from './grid';
import type { Placement } from './placements';
import { OPERATION_SIGNS, type ProgKey } from './prog-keys';

/** A key shows a name, a number, or a name with the number under it. */
type Legend = { name: string | null; number: string | null };

export const LEGEND_MARGINS = 8;
const MIN_TITLE_SIZE = 12;
const MIN_DETAIL_SIZE = 10;

const BASE_SIGNS = { ...OPERATOR_SIGNS, dot: '.', eq: '=', clear: 'C', sign: '±' };

/** Backspace has an icon instead: the typeface lacks its sign. */
export function baseKeySign(keyId: Exclude<BaseKeyId, 'back'>, language: Language): string {
  return isDigitKey(keyId) ? keyId.slice(1) : localize(BASE_SIGNS[keyId], language);
}

export function baseKeyName(keyId: BaseKeyId, t: Translate): string {
  return isDigitKey(keyId) ? keyId.slice(1) : t(`key.${keyId}`);
}

/** In the Layout Editor a key also says where it stands and what colour it has. */
export function placementName(
  { keyId, position, colorIndex }: Placement,
  grid: KeyGrid,
  t: Translate,
): string {
  const { left, top } = cellAt(position, grid);
  return t('layout.place', {
    key: baseKeyName(keyId, t),
    row: Math.round(top / grid.rowHeight) + 1,
    column: Math.round(left / grid.columnWidth) + 1,
    color: t(`color.${KEY_COLORS[colorIndex].name}`),
  });
}

/** A Number key's value as it was written, with the language's separator. */
export function keyValueText(value: string, language: Language): string {
  return localize(value, language).replace(/^-/, MINUS);
}

/** `keyWidth` decides how many digits of a long number are shown. */
export function progKeyLegend(key: ProgKey, language: Language, keyWidth: number): Legend {
  const withNumber = (name: string | null, text: string, amount: Amount): Legend => {
    const minSize = name === null ? MIN_TITLE_SIZE : MIN_DETAIL_SIZE;
    return {
      name,
      number: fitNumber({ text, amount }, keyWidth - LEGEND_MARGINS, minSize, language),
    };
  };
  switch (key.type) {
    case 'empty':
      return { name: '+', number: null };
    case 'function':
      return { name: OPERATION_SIGNS[key.op], number: null };
    case 'mem': {
      if (key.memValue === null) return { name: 'MEM', number: null };
      const amount = toAmount(key.memValue);
      return withNumber('MEM', formatLocalAmount(amount, language), amount);
    }
    case 'number':
      return withNumber(key.label, keyValueText(key.value, language), toAmount(key.value));
  }
}

function spokenContent(key: ProgKey, { name, number }: Legend, t: Translate): (string | null)[] {
  switch (key.type) {
    case 'empty':
      return [t('keyType.empty')];
    case 'function':
      // Voice control finds a key by the letters on it.
      return [t(`operation.${key.op}`), /[xπ]/.test(OPERATION_SIGNS[key.op]) ? name : null];
    default:
      return [name, number ?? t('hint.emptyMemory')];
  }
}

export function progKeyName(key: ProgKey, legend: Legend, t: Translate): string {
  const parts = [t('key.numbered', { number: key.slot + 1 }), ...spokenContent(key, legend, t)];
  return parts.filter(Boolean).join(', ');
}
