/** What is written on a key, and what a screen reader calls it. */
import { KEY_COLORS } from '@/constants/key-colors';
import { toAmount } from '@/lib/engine/arithmetic';
import { OPERATOR_SIGNS } from '@/lib/engine/expression';
import { MINUS } from '@/lib/engine/format';
import { formatLocalAmount, localize } from '@/lib/numbers/localize';
import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';
import { type BaseKeyId, isDigitKey } from './base-keys';
import { cellAt, type KeyGrid } from './grid';
import type { Placement } from './placements';
import { OPERATION_SIGNS, type ProgKey } from './prog-keys';

type Legend = { title: string; detail: string | null };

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

export function progKeyLegend(key: ProgKey, language: Language): Legend {
  switch (key.type) {
    case 'empty':
      return { title: '+', detail: null };
    case 'function':
      return { title: OPERATION_SIGNS[key.op], detail: null };
    case 'mem':
      return {
        title: 'MEM',
        detail: key.memValue && formatLocalAmount(toAmount(key.memValue), language),
      };
    case 'number': {
      const value = localize(key.value, language).replace(/^-/, MINUS);
      return key.label === null
        ? { title: value, detail: null }
        : { title: key.label, detail: value };
    }
  }
}

function spokenContent(key: ProgKey, language: Language, t: Translate): (string | null)[] {
  const { title, detail } = progKeyLegend(key, language);
  switch (key.type) {
    case 'empty':
      return [t('keyType.empty')];
    case 'function':
      // Voice control finds a key by the letters on it.
      return [t(`operation.${key.op}`), /[xπ]/.test(title) ? title : null];
    case 'mem':
      return [title, detail ?? t('key.memoryEmpty')];
    case 'number':
      return [title, detail];
  }
}

export function progKeyName(key: ProgKey, language: Language, t: Translate): string {
  const parts = [t('key.numbered', { number: key.slot + 1 }), ...spokenContent(key, language, t)];
  return parts.filter(Boolean).join(', ');
}
