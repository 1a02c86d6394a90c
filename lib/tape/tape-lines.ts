/** The tape in the user's language, for its sheet, for screen readers and for the clipboard. */
import type { Amount } from '@/lib/engine/arithmetic';
import type { Step } from '@/lib/engine/calculation';
import { OPERATOR_SIGNS, writeOperand } from '@/lib/engine/expression';
import { type Line, lineAmounts, splitLines } from '@/lib/engine/lines';
import { isPlain, type Operand } from '@/lib/engine/operand';
import { tryTotal } from '@/lib/engine/readout';
import {
  describeShape,
  formatDimensions,
  quantityName,
  type SentShape,
} from '@/lib/geometry/sent-shape';
import { formatLocalTotal, localize } from '@/lib/numbers/localize';
import type { Translation } from '@/lib/translate';
import { labelOf, shapeOf } from './origin';

/** `amount` is null where it would only repeat the line's one plain number. */
export type TapeLine = Line & { amount: Amount | null };

/** What a number's button shows, from left to right. */
export type NumberPart =
  | { variant: 'strong' | 'detail'; text: string }
  | { variant: 'icon'; shapeId: SentShape['shapeId'] };

export function getTapeLines(steps: Step[]): TapeLine[] {
  const lines = splitLines(steps);
  const amounts = lineAmounts(steps, lines);
  return lines.map((line, index) => {
    const own = steps.slice(line.start, line.end);
    return {
      ...line,
      amount:
        line.kind === 'term' && own.length === 1 && own.every(({ operand }) => isPlain(operand))
          ? null
          : (amounts[index] ?? null),
    };
  });
}

export function getNumberParts(operand: Operand, translation: Translation): NumberPart[] {
  const { before, number, after } = writeOperand(operand);
  const value = localize(number, translation.language);
  const label = labelOf(operand);
  const shape = shapeOf(operand);
  const strong = (text: string): NumberPart => ({ variant: 'strong', text });
  const detail = (text: string): NumberPart => ({ variant: 'detail', text });
  if (label !== null) return [strong(before + label + after), detail(value)];
  if (!shape) return [strong(before + value + after)];
  return [
    ...(before ? [strong(before)] : []),
    { variant: 'icon', shapeId: shape.shapeId },
    detail(quantityName(shape, translation)),
    strong(formatDimensions(shape, translation.language) + after),
  ];
}

/** A step in words: `+ 18.9`, `× Tile (24.9)`, `− 0.81 (Square, area a 0.9)`. */
export function describeStep({ operator, operand }: Step, translation: Translation): string {
  const { before, number, after } = writeOperand(operand);
  const value = localize(number, translation.language);
  const label = labelOf(operand);
  const shape = shapeOf(operand);
  const detail = shape ? describeShape(shape, translation) : label && value;
  const words = [
    operator && OPERATOR_SIGNS[operator],
    before + (label ?? value) + after,
    detail && `(${detail})`,
  ];
  return words.filter(Boolean).join(' ');
}

/** Each row starts with its number or a word, so that a spreadsheet takes none for a formula. */
export function tapeAsText(steps: Step[], translation: Translation): string {
  const { t, language } = translation;
  const rows = getTapeLines(steps).map(({ kind, start, end, amount }, index) => {
    const own = steps.slice(start, end);
    // A lone key or shape is written with its value, so its amount would only repeat that.
    const isSaid = kind === 'term' && own.length === 1 && own[0]?.operand.modifiers.length === 0;
    const words = [`${index + 1})`, ...own.map((step) => describeStep(step, translation))];
    return amount && !isSaid ? [...words, formatLocalTotal(amount, language)] : words;
  });
  const total = tryTotal(steps);
  if (total) rows.push([t('tape.total'), formatLocalTotal(total, language)]);
  return rows.map((row) => row.join(' ')).join('\n');
}
