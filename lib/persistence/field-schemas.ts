/** What each stored field may hold. */
import * as v from 'valibot';
import { COLOR_INDEXES } from '@/constants/key-colors';
import { isInRange, toAmount } from '@/lib/engine/arithmetic';
import { ENTRY_DIGITS } from '@/lib/engine/format';
import { typedDigitCount } from '@/lib/engine/typing';
import { labelLength, MAX_LABEL_LENGTH } from '@/lib/keypad/key-label';
import { KEY_TYPES, OPERATIONS } from '@/lib/keypad/prog-keys';
import { DISPLAY_SIZES, LANGUAGE_OPTIONS, THEME_OPTIONS } from '@/lib/settings';

const amount = v.pipe(
  v.string(),
  v.maxLength(200),
  v.regex(/^-?\d+(\.\d+)?(e[+-]?0*\d{1,3})?$/),
  v.check((text) => isInRange(toAmount(text))),
);

const label = v.pipe(
  v.string(),
  v.check((text) => labelLength(text) > 0 && labelLength(text) <= MAX_LABEL_LENGTH),
);

export const FIELD = {
  amount,
  color: v.picklist(COLOR_INDEXES),
  keyType: v.picklist(KEY_TYPES),
  keyValue: v.pipe(
    amount,
    v.check((text) => toAmount(text).precision() <= ENTRY_DIGITS),
  ),
  keyLabel: v.nullish(label, null),
  operation: v.picklist(OPERATIONS),
  memory: v.nullish(amount, null),
  position: v.number(),
  theme: v.picklist(THEME_OPTIONS),
  displaySize: v.picklist(DISPLAY_SIZES),
  language: v.picklist(LANGUAGE_OPTIONS),
  flag: v.boolean(),
  typedText: v.pipe(
    v.string(),
    v.regex(/^-?((0|[1-9]\d*)(\.\d*)?)?$/),
    v.check((text) => typedDigitCount(text) <= ENTRY_DIGITS),
  ),
  expression: v.pipe(
    v.array(v.union([v.pipe(v.string(), v.maxLength(400)), v.object({ label })])),
    v.maxLength(20),
  ),
  count: v.pipe(v.number(), v.integer(), v.minValue(1)),
};
