/** The calculator's rules for its keys: `(calculation, command) → calculation`, pure and total. */
import { attempt } from './arithmetic';
import {
  type Calculation,
  CLEARED,
  type Command,
  type Draft,
  isAdditive,
  isPercentage,
  MAX_STEPS,
  openStep,
  type Operator,
  type Pending,
  startWith,
  type Step,
  type ValidCalculation,
} from './calculation';
import {
  isTyped,
  type Modifier,
  negated,
  type Operand,
  typedOperand,
  valueOperand,
  withModifier,
} from './operand';
import { assertComputable, totalOf } from './totals';
import { appendDigit, appendPoint } from './typing';

/** What the next key works on. After =, that is a new calculation holding the result. */
export function draftOf(calculation: ValidCalculation): Draft {
  return calculation.phase === 'draft'
    ? calculation
    : startWith(valueOperand(totalOf(calculation.steps), 'recalled'));
}

/** The operand after ±, √x, x² or %. A percentage takes only ±. */
export function modifiedOperand(step: Step, modifier: Modifier): Operand {
  if (modifier === 'negate') return negated(step.operand);
  return isPercentage(step) ? step.operand : withModifier(step.operand, modifier);
}

/** Begins the next number, or replaces the open one. */
function withOperand(draft: Draft, operand: Operand): Draft {
  const open = openStep(draft);
  // A double tap on a Number key changes nothing, and so must not count as replacing a number.
  if (open && JSON.stringify(open.operand) === JSON.stringify(operand)) return draft;
  const settled = open ? draft.steps.slice(0, -1) : draft.steps;
  // Refusing the operator instead would let the next digits run on into the last number.
  if (settled.length === MAX_STEPS) return draft;
  const operator = (open ?? draft.pending)?.operator ?? null;
  return { phase: 'draft', steps: [...settled, { operator, operand }], pending: null };
}

function withPending(draft: Draft, pending: Pending): Draft {
  const isSame =
    draft.pending?.operator === pending.operator && draft.pending.negative === pending.negative;
  return isSame ? draft : { ...draft, pending };
}

function typeInto(draft: Draft, edit: (text: string) => string): Draft {
  const operand = openStep(draft)?.operand;
  const start = draft.pending?.negative ? '-' : '';
  return withOperand(draft, typedOperand(edit(operand && isTyped(operand) ? operand.text : start)));
}

function addOperator(draft: Draft, operator: Operator): Draft {
  const { steps, pending } = draft;
  if (operator === 'sub' && pending && !isAdditive(pending.operator)) {
    return withPending(draft, { ...pending, negative: true });
  }
  const left = steps.length > 0 ? draft : startWith(typedOperand('0'));
  return withPending(left, { operator, negative: false });
}

/** Applies ±, √x, x² or % to the open number, without working it out. */
export function modifyOpenNumber(draft: Draft, modifier: Modifier): Draft {
  const open = openStep(draft);
  return open ? withOperand(draft, modifiedOperand(open, modifier)) : draft;
}

function changeSign(draft: Draft): Draft {
  const { pending } = draft;
  return pending
    ? withPending(draft, { ...pending, negative: !pending.negative })
    : modifyOpenNumber(draft, 'negate');
}

function deleteBack(draft: Draft, extent: 'character' | 'number'): Draft {
  const { steps, pending } = draft;
  const open = openStep(draft);
  if (pending?.negative) return changeSign(draft);
  if (!open) return steps.length > 0 ? { ...draft, pending: null } : draft;
  const { operator, operand } = open;
  const rest = extent === 'character' && isTyped(operand) ? operand.text.slice(0, -1) : '';
  if (/\d/.test(rest)) return withOperand(draft, typedOperand(rest));
  return {
    phase: 'draft',
    steps: steps.slice(0, -1),
    pending: { operator, negative: rest === '-' },
  };
}

function advanceDraft(draft: Draft, command: Command): ValidCalculation {
  switch (command.type) {
    case 'digit':
      return typeInto(draft, (text) => appendDigit(text, command.digit));
    case 'point':
      return typeInto(draft, appendPoint);
    case 'operator':
      return addOperator(draft, command.operator);
    case 'function':
      return modifyOpenNumber(draft, command.name);
    case 'value':
      return withOperand(draft, draft.pending?.negative ? negated(command.value) : command.value);
    case 'sign':
      return changeSign(draft);
    case 'back':
      return deleteBack(draft, 'character');
    case 'deleteNumber':
      return deleteBack(draft, 'number');
    case 'equals':
      return draft.steps.length > 0 ? { ...draft, phase: 'finished' } : CLEARED;
    case 'clear':
      return CLEARED;
  }
}

/** Returns the same object when the key changes nothing. */
export function advance(calculation: Calculation, command: Command): Calculation {
  const { type } = command;
  if (calculation.phase === 'failed') {
    return type === 'clear' || type === 'digit' ? advanceDraft(CLEARED, command) : calculation;
  }
  if (calculation.phase === 'finished') {
    // Repeating the last operation, as desk calculators do, would let a double tap add VAT twice.
    if (type === 'equals') return calculation;
    if (type === 'back' || type === 'deleteNumber') return { ...calculation, phase: 'draft' };
  }
  return attempt<Calculation>(
    () => {
      const next = advanceDraft(draftOf(calculation), command);
      assertComputable(next);
      return next;
    },
    (error) => ({ phase: 'failed', error, before: calculation, cause: command }),
  );
}
