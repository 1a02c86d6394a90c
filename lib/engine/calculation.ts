/** The states that a calculation can be in, and the commands that move it between them. */
import type { Amount, ErrorCode } from './arithmetic';
import { extend, type Joint, type Link, type Operator } from './chain';
import { type Operand, type Source, type UnaryFunction, type Value, valueOf } from './operand';

export type Command =
  | { type: 'digit'; digit: string }
  | { type: 'operator'; operator: Operator }
  | { type: 'function'; name: UnaryFunction }
  | { type: 'value'; value: Value }
  | { type: 'point' | 'sign' | 'back' | 'equals' | 'clear' };

export function valueCommand(amount: Amount, source: Source, label?: string | null): Command {
  return { type: 'value', value: valueOf(amount, source, label) };
}

/** A lone sign waits for the number that it will belong to, and is not yet an operand. */
export type Entry = Operand | { kind: 'sign' } | { kind: 'none' };

export type Draft = {
  phase: 'draft';
  pending: Joint | null;
  entry: Entry;
  /** Whether this is a finished calculation that ⌫ opened again. */
  reopened: boolean;
};
export type Finished = { phase: 'finished'; result: Value; last: Link; draft: Draft };
export type Failed = {
  phase: 'failed';
  error: ErrorCode;
  before: Draft | Finished;
  cause: Command;
};
export type Calculation = Draft | Finished | Failed;

export const MAX_OPERANDS = 1000;
export const NO_ENTRY: Entry = { kind: 'none' };

export function startWith(entry: Entry): Draft {
  return { phase: 'draft', pending: null, entry, reopened: false };
}

export const CLEARED = startWith(NO_ENTRY);

export function isCleared(calculation: Calculation): boolean {
  return calculation.phase === 'draft' && !calculation.pending && calculation.entry.kind === 'none';
}

export function operandIn({ entry }: Draft): Operand | null {
  return entry.kind === 'none' || entry.kind === 'sign' ? null : entry;
}

export function operandCount(draft: Draft): number {
  return (draft.pending?.left.count ?? 0) + (operandIn(draft) ? 1 : 0);
}

/** The draft as = takes it: without a trailing operator or a lone sign. */
export function lastLink(draft: Draft): Link | null {
  const operand = operandIn(draft);
  return operand ? extend(draft.pending, operand) : (draft.pending?.left ?? null);
}

/** What the next key works on. After =, that is a new calculation holding the result. */
export function draftOf(calculation: Draft | Finished): Draft {
  return calculation.phase === 'draft' ? calculation : startWith(calculation.result);
}
