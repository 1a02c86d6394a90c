/** The number on the result line. It stands in where the whole calculation is missing or damaged. */
import { toAmount } from '@/lib/engine/arithmetic';
import { type Calculation, openStep, startWith } from '@/lib/engine/calculation';
import { ENTRY_DIGITS } from '@/lib/engine/format';
import {
  amountOf,
  digitsShown,
  isTyped,
  type Operand,
  typedOperand,
  valueOperand,
} from '@/lib/engine/operand';
import { shownOperand } from '@/lib/engine/readout';
import type { Codec } from './codec';
import { FIELD } from './field-schemas';

// The record has no field for how many digits were shown, so the text tells it: up to fifteen come
// back whole, and more come back as twelve. A result of thirteen to fifteen is padded with zeros.
function valueText(value: Operand): string {
  const amount = amountOf(value);
  const digits = amount.precision();
  const needsPadding = digits > digitsShown(value) && digits <= ENTRY_DIGITS;
  return needsPadding ? amount.toPrecision(ENTRY_DIGITS + 1) : amount.toString();
}

function valueFrom(text: string): Operand {
  const digits = text.replace(/e.*|\D/g, '').replace(/^0+/, '').length;
  return valueOperand(toAmount(text), digits > ENTRY_DIGITS ? 'recalled' : 'given');
}

export const entryCodec: Codec<Calculation> = {
  storageKey: 'calcEntry',

  encode(calculation) {
    const shown = shownOperand(calculation);
    const isLoneSign = calculation.phase === 'draft' && calculation.pending?.negative;
    if (!shown || isLoneSign) return null;
    if (!isTyped(shown)) return { kind: 'value', text: valueText(shown) };
    // A number that an operator already follows is finished: a digit must not lengthen it.
    return { kind: openStep(calculation) ? 'typed' : 'value', text: shown.text };
  },

  decode(json, fallback, parser) {
    const record = parser.record(json);
    if (record.kind === 'typed') {
      const hasNoDigit = record.text === '' || record.text === '-';
      const text = hasNoDigit ? null : parser.field(FIELD.typedText, record.text, null);
      return text === null ? fallback : startWith(typedOperand(text));
    }
    const text = parser.field(FIELD.amount, record.kind === 'value' && record.text, null);
    return text === null ? fallback : startWith(valueFrom(text));
  },
};
