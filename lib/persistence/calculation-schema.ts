import * as v from 'valibot';
import { attempt } from '@/lib/engine/arithmetic';
import {
  BINARY_OPERATORS,
  MAX_STEPS,
  type Step,
  type ValidCalculation,
} from '@/lib/engine/calculation';
import { MAX_MODIFIERS, MODIFIERS, SOURCES, typedOperand } from '@/lib/engine/operand';
import { assertComputable } from '@/lib/engine/totals';
import { isTypable } from '@/lib/engine/typing';
import { FIELD } from './field-schemas';

const operatorSchema = v.nullable(v.picklist(BINARY_OPERATORS));

const detailsSchema = v.object({
  source: v.picklist(SOURCES),
  modifiers: v.pipe(v.array(v.picklist(MODIFIERS)), v.maxLength(MAX_MODIFIERS)),
  origin: v.optional(FIELD.origin),
});

/** `[operator, text]`, and for all but a typed number the rest of the operand as a third item. */
const stepSchema = v.pipe(
  v.strictTuple([operatorSchema, v.string(), v.optional(detailsSchema)]),
  v.transform(([operator, text, details]): Step => ({
    operator,
    operand: { ...typedOperand(text), ...details },
  })),
  v.check(({ operand: { source, text } }) =>
    source === 'typed' ? isTypable(text) : v.is(FIELD.amount, text),
  ),
);

/** Whether keys could have led to the calculation. */
function isReachable(calculation: ValidCalculation): boolean {
  const { phase, steps, pending } = calculation;
  const parts = pending ? [...steps, pending] : steps;
  if ((phase === 'finished' ? steps : parts).length === 0) return false;
  if (parts.some(({ operator }, index) => (operator === null) !== (index === 0))) return false;
  return attempt(
    () => {
      assertComputable(calculation);
      return true;
    },
    () => false,
  );
}

// It is taken whole or not at all: with one number missing, its total would be believable and wrong.
export const calculationSchema = v.pipe(
  v.object({
    phase: v.picklist(['draft', 'finished']),
    steps: v.pipe(v.array(stepSchema), v.maxLength(MAX_STEPS)),
    pending: v.nullable(v.object({ operator: operatorSchema, negative: v.boolean() })),
  }),
  v.check((calculation) => isReachable(calculation)),
);
