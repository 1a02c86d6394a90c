/** What follows from finishing, correcting, wiping or restoring a calculation: MEM, recent results and Undo. */
import { isCleared, lastValid, type ValidCalculation } from '@/lib/engine/calculation';
import { totalOf } from '@/lib/engine/totals';
import { fillMemories } from '@/lib/keypad/prog-keys';
import { serializeCalculation } from '@/lib/persistence/calculation-codec';
import { isWorthListing, toRecentResult, withNewest } from '@/lib/recent/recent-results';
import type { AppState } from './state';

function listInRecent(state: AppState, calculation: ValidCalculation): Partial<AppState> {
  const item = toRecentResult(calculation, serializeCalculation(calculation));
  return { recentResults: withNewest(item, state.recentResults) };
}

function fillMemory(state: AppState, { phase, steps }: ValidCalculation): Partial<AppState> {
  return phase === 'finished' ? { progKeys: fillMemories(state.progKeys, totalOf(steps)) } : {};
}

/** Shows a calculation. A finished one goes to MEM and, if it is new, to the recent results. */
export function show(state: AppState, calculation: ValidCalculation): Partial<AppState> {
  const isNewResult = calculation.phase === 'finished' && calculation !== state.calculation;
  return {
    calculation,
    ...fillMemory(state, calculation),
    ...(isNewResult && isWorthListing(calculation) && listInRecent(state, calculation)),
  };
}

/** Offers a calculation for Undo. */
export function keepForUndo(calculation: ValidCalculation): Partial<AppState> {
  return { undo: { calculation, isWiped: false } };
}

/** The same for one that is discarded whole. Undo does not last, so an unfinished one is listed too. */
export function wipe(state: AppState, calculation: ValidCalculation): Partial<AppState> {
  return calculation.phase === 'draft' && isWorthListing(calculation)
    ? { undo: { calculation, isWiped: true }, ...listInRecent(state, calculation) }
    : keepForUndo(calculation);
}

export function applyCorrection(state: AppState, corrected: ValidCalculation): Partial<AppState> {
  const before = lastValid(state.calculation);
  if (corrected === before) return {};
  return {
    ...show(state, corrected),
    ...(isCleared(corrected) ? { ...wipe(state, before), overlay: null } : keepForUndo(before)),
  };
}

export function applyUndo(state: AppState): Partial<AppState> {
  const { undo, recentResults } = state;
  if (!undo) return {};
  return {
    calculation: undo.calculation,
    undo: null,
    // Whatever else adds a line also ends this Undo, so its line is still the newest.
    recentResults: undo.isWiped ? recentResults.slice(1) : recentResults,
    ...fillMemory(state, undo.calculation),
  };
}
