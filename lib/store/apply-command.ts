/** All that one key changes, as one update: the calculation, Undo, MEM, recent results and hints. */
import { advance } from '@/lib/engine/advance';
import { type Calculation, type Command, lastValid, openStep } from '@/lib/engine/calculation';
import { whyIgnored } from '@/lib/engine/ignored-keys';
import { isTyped } from '@/lib/engine/operand';
import { OPERATION_SIGNS } from '@/lib/keypad/prog-keys';
import { keepForUndo, show, wipe } from './calculation-updates';
import type { AppState } from './state';

function discardsOpenNumber(calculation: Calculation, { type }: Command): boolean {
  const open = openStep(calculation);
  if (!open) return false;
  if (type === 'value' || type === 'deleteNumber') return true;
  return !isTyped(open.operand) && (type === 'digit' || type === 'point' || type === 'back');
}

function updateUndo(state: AppState, command: Command, next: Calculation): Partial<AppState> {
  const { calculation, undo } = state;
  const before = lastValid(calculation);
  if (next.phase === 'failed') return keepForUndo(before);
  if (next.phase === 'finished') return { undo: null };
  const clearsWork =
    command.type === 'clear' && before.phase === 'draft' && before.steps.length > 0;
  if (calculation.phase === 'failed' || (clearsWork && before.steps.length > 1))
    return wipe(state, before);
  // One number is less of a loss than the whole calculation that Undo may be holding.
  if (clearsWork || discardsOpenNumber(before, command))
    return undo?.isWiped ? {} : keepForUndo(before);
  const beginsFurtherNumber = next.steps.length > Math.max(1, before.steps.length);
  return beginsFurtherNumber ? { undo: null } : {};
}

function explainIgnored(calculation: Calculation, command: Command): Partial<AppState> {
  const code = whyIgnored(calculation, command);
  if (!code) return {};
  if (code === 'calculationFull') return { limitNotice: true };
  return {
    keyHint: {
      code,
      sign: command.type === 'function' ? OPERATION_SIGNS[command.name] : undefined,
    },
  };
}

export function applyCommand(state: AppState, command: Command): Partial<AppState> {
  const { calculation, message, limitNotice } = state;
  const next = advance(calculation, command);
  return {
    clipboardMenuOpen: false,
    preparedOverlay: null,
    // Undo for a cleared key must survive a stray press.
    message: message && 'previous' in message ? message : null,
    limitNotice: limitNotice && command.type !== 'clear',
    ...(next.phase === 'failed' ? { calculation: next } : show(state, next)),
    ...(next === calculation
      ? explainIgnored(calculation, command)
      : updateUndo(state, command, next)),
  };
}
