/** Of a calculation, only the number on the result line is stored. */
import { toAmount } from '@/lib/engine/arithmetic';
import { type Calculation, startWith } from '@/lib/engine/calculation';
import { ENTRY_DIGITS, RESULT_DIGITS } from '@/lib/engine/format';
import { type Value, valueOf } from '@/lib/engine/operand';
import { shownOperand } from '@/lib/engine/readout';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';

// The record has no field for how many digits were shown, so the text tells it: up to fifteen come
// back whole, and more come back as twelve. A result of thirteen to fifteen is padded with zeros.
function valueText({ amount, source }: Value): string {
  const digits = amount.precision();
  const needsPadding = source !== 'given' && digits > RESULT_DIGITS && digits <= ENTRY_DIGITS;
  return needsPadding ? amount.toPrecision(ENTRY_DIGITS + 1) : amount.toString();
}

function valueFrom(text: string): Value {
  const digits = text.replace(/e.*|\D/g, '').replace(/^0+/, '').length;
  return valueOf(toAmount(text), digits > ENTRY_DIGITS ? 'recalled' : 'given');
}

export const entryCodec: Codec<Calculation> = {
  storageKey: 'calcEntry',

  encode(calculation) {
    const shown = shownOperand(calculation);
    const entry = calculation.phase === 'draft' ? calculation.entry : null;
    if (!shown || entry?.kind === 'sign') return null;
    if (shown.kind === 'value') return { kind: 'value', text: valueText(shown) };
    // A number that an operator already follows is finished: a digit must not lengthen it.
    return { kind: entry?.kind === 'typed' ? 'typed' : 'value', text: shown.text };
  },

  decode(json, fallback, parser) {
    const record = parser.record(json);
    if (record.kind === 'typed') {
      const text = parser.field(FIELD.typedText, record.text, '');
      return /\d/.test(text) ? startWith({ kind: 'typed', text }) : fallback;
    }
    const text = parser.field(FIELD.amount, record.kind === 'value' && record.text, null);
    return text === null ? fallback : startWith(valueFrom(text));
  },

  merge: ({ current }) => current,
};
