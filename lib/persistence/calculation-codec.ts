/** The whole calculation, as the user entered it. It is written at every key, so it is compact. */
import {
  type Calculation,
  lastValid,
  type Step,
  type ValidCalculation,
} from '@/lib/engine/calculation';
import { isTyped } from '@/lib/engine/operand';
import { calculationSchema } from './calculation-schema';
import type { Codec } from './codec';
import { LenientParser } from './lenient-parser';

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
