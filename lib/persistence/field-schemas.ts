/** What each stored field may hold. */
import * as v from 'valibot';
import { COLOR_INDEXES } from '@/constants/key-colors';
import { SHAPE_IDS } from '@/constants/shape-drawings';
import { isInRange, toAmount } from '@/lib/engine/arithmetic';
import { ENTRY_DIGITS } from '@/lib/engine/format';
import { isTypable } from '@/lib/engine/typing';
import { DIMENSION_LETTERS } from '@/lib/geometry/dimensions';
import { QUANTITY_IDS } from '@/lib/geometry/shapes';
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

const shape = v.object({
  shapeId: v.picklist(SHAPE_IDS),
  quantityId: v.picklist(QUANTITY_IDS),
  dimensions: v.record(v.picklist(DIMENSION_LETTERS), amount),
});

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
  typedText: v.pipe(v.string(), v.check(isTypable)),
  origin: v.union([v.object({ label }), shape]),
  shape,
  expression: v.pipe(
    v.array(
      v.union([
        v.pipe(v.string(), v.maxLength(400)),
        v.object({ label, value: v.optional(amount) }),
      ]),
    ),
    v.maxLength(20),
  ),
  count: v.pipe(v.number(), v.integer(), v.minValue(1)),
  text: v.string(),
};
