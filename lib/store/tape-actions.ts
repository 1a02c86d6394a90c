/** Correcting a calculation and getting one back: the tape, Round, Undo and recent results. */
import { lastValid, startWith, type ValidCalculation } from '@/lib/engine/calculation';
import { typedOperand } from '@/lib/engine/operand';
import { parseCalculation } from '@/lib/persistence/calculation-codec';
import { type RecentResult, withoutCalculation } from '@/lib/recent/recent-results';
import { applyCorrection, applyUndo, wipe } from './calculation-updates';
import type { AppState, AppStore } from './state';

export type TapeActions = {
  saveEdit: (corrected: ValidCalculation) => void;
  cancelEdit: () => void;
  /** Makes a number the result, as if it had been typed and followed by =. */
  roundTo: (text: string) => void;
  undo: () => void;
  reopen: (item: RecentResult) => void;
  clearRecentResults: () => void;
};

function leaveEditor({ overlay }: AppState): Partial<AppState> {
  return overlay?.kind === 'tape' ? { overlay: { ...overlay, editedStep: undefined } } : {};
}

function reopen(state: AppState, item: RecentResult): Partial<AppState> {
  const reopened = item.calculation && parseCalculation(item.calculation);
  if (!reopened) {
    const recentResults = state.recentResults.map((other) =>
      other === item ? withoutCalculation(item) : other,
    );
    return { recentResults, message: { code: 'reopenFailed' } };
  }
  return {
    ...wipe(state, lastValid(state.calculation)),
    calculation: { ...reopened, phase: 'draft' },
    overlay: { kind: 'tape' },
    message: null,
  };
}

export function createTapeActions({ setState }: AppStore): TapeActions {
  return {
    saveEdit: (corrected) =>
      setState((state) => ({ ...leaveEditor(state), ...applyCorrection(state, corrected) })),
    cancelEdit: () => setState(leaveEditor),
    roundTo: (text) =>
      setState((state) =>
        applyCorrection(state, { ...startWith(typedOperand(text)), phase: 'finished' }),
      ),
    undo: () => setState(applyUndo),
    reopen: (item) => setState((state) => reopen(state, item)),
    clearRecentResults: () => setState({ recentResults: [] }),
  };
}
