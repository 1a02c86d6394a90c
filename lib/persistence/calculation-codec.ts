/** The whole calculation, as the user entered it. It is written at every key, so it is compact. */
import * as v from 'valibot';
import { attempt } from '@/lib/engine/arithmetic';
import {
  BINARY_OPERATORS,
  type Calculation,
  lastValid,
  MAX_STEPS,
  type Step,
  type ValidCalculation,
} from '@/lib/engine/calculation';
import { isTyped, MAX_MODIFIERS, MODIFIERS, SOURCES, typedOperand } from '@/lib/engine/operand';
import { assertComputable } from '@/lib/engine/totals';
import { isTypable } from '@/lib/engine/typing';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';
import { LenientParser } from './lenient-parser';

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
const calculationSchema = v.pipe(
  v.object({
    phase: v.picklist(['draft', 'finished']),
    steps: v.pipe(v.array(stepSchema), v.maxLength(MAX_STEPS)),
    pending: v.nullable(v.object({ operator: operatorSchema, negative: v.boolean() })),
  }),
  v.check((calculation) => isReachable(calculation)),
);

function encodeStep({ operator, operand }: Step): unknown[] {
  const { text, source, modifiers, origin } = operand;
  return isTyped(operand) ? [operator, text] : [operator, text, { source, modifiers, origin }];
}

export const calculationCodec: Codec<Calculation> = {
  storageKey: 'calculation',
  encode(calculation) {
    const { phase, steps, pending } = lastValid(calculation);
    return { phase, steps: steps.map(encodeStep), pending };
  },
  decode: (json, fallback, parser) => parser.field(calculationSchema, json, fallback),
};

/** A recent result holds its calculation in the same form, as JSON text. */
export function serializeCalculation(calculation: ValidCalculation): string {
  return JSON.stringify(calculationCodec.encode(calculation));
}

export function parseCalculation(text: string): ValidCalculation | null {
  const parser = new LenientParser();
  return parser.field(calculationSchema, parser.json(text), null);
}
