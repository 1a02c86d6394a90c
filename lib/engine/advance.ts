/** The calculator's rules for its keys: `(calculation, command) → calculation`, pure and total. */
import { attempt } from './arithmetic';
import {
  type Calculation,
  CLEARED,
  type Command,
  type Draft,
  draftOf,
  type Entry,
  type Finished,
  lastLink,
  NO_ENTRY,
  operandIn,
  startWith,
} from './calculation';
import { extend, isAdditive, join, type Operator, totalOf } from './chain';
import {
  applyFunction,
  negated,
  negatedValue,
  percentageOf,
  type UnaryFunction,
  valueOf,
} from './operand';
import { appendDigit, appendPoint } from './typing';

const LONE_SIGN: Entry = { kind: 'sign' };

/** Replacing the only operand leaves nothing of the old calculation, so a new one starts. */
function replaceEntry(draft: Draft, entry: Entry): Draft {
  return draft.pending ? { ...draft, entry } : startWith(entry);
}

function typeInto(draft: Draft, edit: (text: string) => string): Draft {
  const { entry } = draft;
  if (entry.kind === 'typed') return { ...draft, entry: { kind: 'typed', text: edit(entry.text) } };
  return replaceEntry(draft, { kind: 'typed', text: edit(entry.kind === 'sign' ? '-' : '') });
}

function addOperator(draft: Draft, operator: Operator): Draft {
  const awaitsFactor = !operandIn(draft) && !(draft.pending && isAdditive(draft.pending.operator));
  if (operator === 'sub' && awaitsFactor) return { ...draft, entry: LONE_SIGN };
  const left = lastLink(draft) ?? extend(null, { kind: 'typed', text: '0' });
  return { ...draft, pending: join(left, operator), entry: NO_ENTRY };
}

function applyToEntry(draft: Draft, name: UnaryFunction): Draft {
  const { pending } = draft;
  const operand = operandIn(draft);
  if (!operand || operand.kind === 'percentage') return draft;
  const isPercentage = name === 'percent' && pending !== null && isAdditive(pending.operator);
  return {
    ...draft,
    entry: isPercentage ? percentageOf(pending.sum, operand) : applyFunction(name, operand),
  };
}

function changeSign(draft: Draft): Draft {
  const operand = operandIn(draft);
  if (operand) return { ...draft, entry: negated(operand) };
  return replaceEntry(draft, draft.entry.kind === 'sign' ? NO_ENTRY : LONE_SIGN);
}

function deleteBack(draft: Draft): Draft {
  const { entry, pending } = draft;
  if (entry.kind === 'none') {
    return pending ? { ...draft, pending: pending.left.joint, entry: pending.left.operand } : draft;
  }
  const text = entry.kind === 'typed' ? entry.text.slice(0, -1) : '';
  if (/\d/.test(text)) return { ...draft, entry: { kind: 'typed', text } };
  return replaceEntry(draft, text === '-' ? LONE_SIGN : NO_ENTRY);
}

function finish(draft: Draft): Draft | Finished {
  const last = lastLink(draft);
  if (!last) return CLEARED;
  return { phase: 'finished', result: valueOf(totalOf(last), 'recalled'), last, draft };
}

function advanceDraft(draft: Draft, command: Command): Draft | Finished {
  switch (command.type) {
    case 'digit':
      return typeInto(draft, (text) => appendDigit(text, command.digit));
    case 'point':
      return typeInto(draft, appendPoint);
    case 'operator':
      return addOperator(draft, command.operator);
    case 'function':
      return applyToEntry(draft, command.name);
    case 'value':
      return replaceEntry(
        draft,
        draft.entry.kind === 'sign' ? negatedValue(command.value) : command.value,
      );
    case 'sign':
      return changeSign(draft);
    case 'back':
      return deleteBack(draft);
    case 'equals':
      return finish(draft);
    case 'clear':
      return CLEARED;
  }
}

export function advance(calculation: Calculation, command: Command): Calculation {
  if (calculation.phase === 'failed') {
    const resets = command.type === 'clear' || command.type === 'digit';
    return resets ? advanceDraft(CLEARED, command) : calculation;
  }
  if (calculation.phase === 'finished') {
    // Repeating the last operation, as desk calculators do, would let a double tap add VAT twice.
    if (command.type === 'equals') return calculation;
    if (command.type === 'back') return { ...calculation.draft, reopened: true };
  }
  return attempt<Calculation>(
    () => advanceDraft(draftOf(calculation), command),
    (error) => ({ phase: 'failed', error, before: calculation, cause: command }),
  );
}
