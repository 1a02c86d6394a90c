/** All that one command changes, as one update: the calculation, Undo, MEM and recent results. */
import { advance } from '@/lib/engine/advance';
import {
  type Calculation,
  type Command,
  type Finished,
  isCleared,
  MAX_OPERANDS,
  operandCount,
} from '@/lib/engine/calculation';
import { fillMemories } from '@/lib/keypad/prog-keys';
import { lineFor, withNewest } from '@/lib/recent-results';
import type { AppState } from './state';

function undoableAfter(state: AppState, command: Command, next: Calculation): Calculation | null {
  const { calculation, undoable } = state;
  if (calculation.phase === 'failed') return next === calculation ? null : calculation.before;
  if (command.type !== 'clear') return null;
  const isUnfinished = calculation.phase === 'draft' && !isCleared(calculation);
  return undoable ?? (isUnfinished ? calculation : null);
}

function listed(state: AppState, finished: Finished): Partial<AppState> {
  const line = lineFor(finished);
  if (!line) return { correctableLine: null };
  const corrected = finished.draft.reopened ? state.correctableLine : null;
  const others = state.recentResults.filter((other) => other !== corrected);
  return { correctableLine: line, recentResults: withNewest([line], others) };
}

export function applyCommand(state: AppState, command: Command): Partial<AppState> | null {
  const calculation = advance(state.calculation, command);
  // Refusing the operator instead would let the next digits run on into the last operand.
  if (calculation.phase === 'draft' && operandCount(calculation) > MAX_OPERANDS) {
    return null;
  }
  const change: Partial<AppState> = {
    calculation,
    undoable: undoableAfter(state, command, calculation),
    clipboardMenuOpen: false,
    message: null,
  };
  if (calculation.phase !== 'finished') return change;
  return {
    ...change,
    progKeys: fillMemories(state.progKeys, calculation.result.amount),
    ...(calculation !== state.calculation && listed(state, calculation)),
  };
}
