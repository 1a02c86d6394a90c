/** What is remembered of a shape whose result went into a calculation. */
import type { ShapeId } from '@/constants/shape-drawings';
import { localize } from '@/lib/numbers/localize';
import type { Language } from '@/lib/settings';
import type { Translation } from '@/lib/translate';
import type { Letter } from './dimensions';
import type { QuantityId } from './shapes';
import type { FieldTexts, FormField } from './solve-form';

export type SentShape = {
  shapeId: ShapeId;
  quantityId: QuantityId;
  /** The fields that were filled, in the form's order, as decimal text with a point. */
  dimensions: Partial<Record<Letter, string>>;
};

export function toSentShape(
  shapeId: ShapeId,
  quantityId: QuantityId,
  fields: FormField[],
): SentShape {
  const filled = fields.flatMap(({ letter, reading }) =>
    reading ? [[letter, reading.written]] : [],
  );
  return { shapeId, quantityId, dimensions: Object.fromEntries(filled) };
}

export function toFieldTexts({ dimensions }: SentShape, language: Language): FieldTexts {
  return Object.fromEntries(
    Object.entries(dimensions).map(([letter, text]) => [letter, localize(text, language)]),
  );
}

/** `r 0.15, h 0.8`, or `4.2 × 3.6` as rooms are written. */
export function formatDimensions(shape: SentShape, language: Language): string {
  const texts = toFieldTexts(shape, language);
  return shape.shapeId === 'rectangle'
    ? Object.values(texts).join(' × ')
    : Object.entries(texts)
        .map((pair) => pair.join(' '))
        .join(', ');
}

export function quantityName({ quantityId }: SentShape, { t }: Translation): string {
  return t(`quantity.${quantityId}`).toLowerCase();
}

/** `Rectangle, area 4.2 × 3.6` */
export function describeShape(shape: SentShape, translation: Translation): string {
  const { t, language } = translation;
  return `${t(`shape.${shape.shapeId}`)}, ${quantityName(shape, translation)} ${formatDimensions(shape, language)}`;
}
