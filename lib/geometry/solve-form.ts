/** From the text in a Shape Form's fields to its result, or to an error for each field at fault. */
import type { ShapeId } from '@/constants/shape-drawings';
import { type Amount, isInRange } from '@/lib/engine/arithmetic';
import { type NumberRefusal, type ParsedNumber, parseNumberText } from '@/lib/numbers/parse-number';
import type { Language } from '@/lib/settings';
import type { Dimension, DimensionRole, Lengths, Letter } from './dimensions';
import type { Disagreement } from './disagreements';
import type { LimitError } from './limits';
import { type Formula, type Quantity, SHAPES } from './shapes';

export type FieldTexts = Partial<Record<Letter, string>>;
type FieldError = NumberRefusal | LimitError | { code: 'notPositive' | 'tooLarge' | 'tooSmall' };

export type FormField = {
  letter: Letter;
  role: DimensionRole;
  text: string;
  optional: boolean;
  /** Null unless the text is a valid length. */
  reading: ParsedNumber | null;
  error: FieldError | null;
};
export type SolvedForm = {
  fields: FormField[];
  formula: Formula;
  result: Amount | null;
  disagreement?: Disagreement | null;
};

const MAX_DIMENSION = 1e9;

function parseDimension(text: string, language: Language): Pick<FormField, 'reading' | 'error'> {
  const reading = parseNumberText(text, language);
  if (!reading.ok) return { reading: null, error: reading.error === 'empty' ? null : reading };
  if (!reading.amount.greaterThan(0)) return { reading: null, error: { code: 'notPositive' } };
  if (reading.amount.greaterThan(MAX_DIMENSION))
    return { reading: null, error: { code: 'tooLarge' } };
  return { reading, error: null };
}

/** Needed ones come first, since the keyboard hides the last. Typing never changes the order. */
function orderedDimensions(shapeId: ShapeId, { figure, formula }: Quantity): Dimension[] {
  const { dimensions } = figure ?? SHAPES[shapeId];
  const needed = dimensions.filter(([letter]) => formula.needs.includes(letter));
  return [...needed, ...dimensions.filter((dimension) => !needed.includes(dimension))];
}

export function solveForm(
  shapeId: ShapeId,
  quantity: Quantity,
  texts: FieldTexts,
  language: Language,
): SolvedForm {
  const { limits = [], crossCheck } = SHAPES[shapeId];
  const formula = quantity.withHeight && texts.h?.trim() ? quantity.withHeight : quantity.formula;
  const known: Partial<Lengths> = {};
  const fields = orderedDimensions(shapeId, quantity).map(([letter, role]): FormField => {
    const text = texts[letter] ?? '';
    const { reading, error } = parseDimension(text, language);
    known[letter] = reading?.amount;
    return { letter, role, text, optional: !formula.needs.includes(letter), reading, error };
  });

  function addError(letter: Letter, error: FieldError): void {
    for (const field of fields) if (field.letter === letter) field.error ??= error;
  }

  for (const limit of limits) {
    const error = limit(known);
    if (error) addError(error.letter, error);
  }
  if (fields.some((field) => field.error || (!field.optional && !field.reading))) {
    return { fields, formula, result: null };
  }

  // Every length that the formula needs is known by now.
  const lengths = known as Lengths;
  const result = formula.compute(lengths);
  if (isInRange(result))
    return { fields, formula, result, disagreement: crossCheck?.(known, quantity.id === 'area') };
  const shortest = formula.needs.reduce((one, other) =>
    lengths[other].lessThan(lengths[one]) ? other : one,
  );
  addError(shortest, { code: 'tooSmall' });
  return { fields, formula, result: null };
}
