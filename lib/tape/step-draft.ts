/** The draft of one number that is being corrected on the tape. */
import type { ShapeId } from '@/constants/shape-drawings';
import type { Operator, Step, ValidCalculation } from '@/lib/engine/calculation';
import { type EditResult, replaceStep } from '@/lib/engine/edit';
import {
  formatOperand,
  type Operand,
  rateOf,
  typedOperand,
  valueOperand,
  withModifier,
} from '@/lib/engine/operand';
import { isTypable } from '@/lib/engine/typing';
import { toPlainNumber } from '@/lib/numbers/localize';
import { type NumberReading, type ParsedNumber, parseNumberText } from '@/lib/numbers/parse-number';
import type { Language } from '@/lib/settings';
import { shapeOf } from './origin';

/** The step that the tape's editor is open on. */
export type EditTarget = { calculation: ValidCalculation; index: number; step: Step };
export type StepDraft = { operator: Operator | null; valueText: string };

/** `edit` is null while the text is not a number. */
type StepValidation = { value: NumberReading; edit: EditResult | null };

export function stepDraftFrom({ operator, operand }: Step, language: Language): StepDraft {
  return {
    operator,
    valueText: toPlainNumber(formatOperand(rateOf(operand) ?? operand), language),
  };
}

function toOperand({ written, amount }: ParsedNumber, replaced: Operand): Operand {
  const operand = isTypable(written) ? typedOperand(written) : valueOperand(amount, 'given');
  return rateOf(replaced) ? withModifier(operand, 'percent') : operand;
}

export function validateStepDraft(
  { operator, valueText }: StepDraft,
  { calculation, index, step }: EditTarget,
  language: Language,
): StepValidation {
  const value = parseNumberText(valueText, language);
  if (!value.ok) return { value, edit: null };
  // The field shows a rounded number without its label, so unchanged text must not replace it.
  const isUnchanged = valueText.trim() === stepDraftFrom(step, language).valueText;
  const operand = isUnchanged ? step.operand : toOperand(value, step.operand);
  return { value, edit: replaceStep(calculation, index, { operator, operand }) };
}

/** The target as a shape's form takes it over, with a changed operator. Null if it is no such shape. */
export function shapeEditTarget(
  target: EditTarget,
  shapeId: ShapeId,
  operator?: Operator,
): EditTarget | null {
  const { step } = target;
  if (shapeOf(step.operand)?.shapeId !== shapeId) return null;
  return step.operator && operator ? { ...target, step: { ...step, operator } } : target;
}
