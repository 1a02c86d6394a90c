/** The changes that screens make to the state. */
import { NEUTRAL } from '@/constants/key-colors';
import type { Command } from '@/lib/engine/calculation';
import { DEFAULT_PLACEMENTS, type Placement } from '@/lib/keypad/placements';
import { type ProgKey, progKeyCommand } from '@/lib/keypad/prog-keys';
import type { Settings } from '@/lib/settings';
import { applyCommand } from './apply-command';
import type { AppStore, Overlay } from './state';

export type PressOutcome = 'sent' | 'emptyMemory' | 'openedEditor';

export type Actions = {
  /** Returns false when the calculation is too long to take the command. */
  send: (command: Command) => boolean;
  undo: () => void;
  pressProgKey: (slot: number) => PressOutcome;
  editProgKey: (slot: number) => void;
  saveProgKey: (key: ProgKey) => void;
  savePlacements: (placements: Placement[]) => void;
  resetKeypad: () => void;
  changeSettings: (change: Partial<Settings>) => void;
  clearRecentResults: () => void;
  openOverlay: (overlay: Overlay) => void;
  closeOverlay: () => void;
  dismissMessage: () => void;
  dismissStorageNotice: () => void;
};

export function createActions({ getState, setState }: AppStore): Actions {
  function send(command: Command): boolean {
    const change = applyCommand(getState(), command);
    setState(change ?? { message: { code: 'calculationFull' } });
    return change !== null;
  }

  const openOverlay = (overlay: Overlay): void => setState({ overlay, clipboardMenuOpen: false });

  function editProgKey(slot: number): void {
    const progKey = getState().progKeys[slot];
    if (progKey) openOverlay({ kind: 'keyEditor', progKey });
  }

  function pressProgKey(slot: number): PressOutcome {
    const progKey = getState().progKeys[slot];
    const command = progKey && progKeyCommand(progKey);
    if (command) {
      send(command);
      return 'sent';
    }
    if (progKey?.type === 'mem') return 'emptyMemory';
    editProgKey(slot);
    return 'openedEditor';
  }

  return {
    send,
    pressProgKey,
    editProgKey,
    undo: () =>
      setState(({ undoable, calculation }) => ({
        calculation: undoable ?? calculation,
        undoable: null,
      })),
    saveProgKey: (saved) =>
      setState(({ progKeys }) => ({
        progKeys: progKeys.map((key) => (key.slot === saved.slot ? saved : key)),
      })),
    savePlacements: (basePlacements) => setState({ basePlacements }),
    resetKeypad: () =>
      setState(({ progKeys }) => ({
        basePlacements: DEFAULT_PLACEMENTS,
        progKeys: progKeys.map((key) => ({ ...key, colorIndex: NEUTRAL })),
      })),
    changeSettings: (change) =>
      setState(({ settings }) => ({ settings: { ...settings, ...change } })),
    clearRecentResults: () => setState({ recentResults: [] }),
    openOverlay,
    closeOverlay: () => setState({ overlay: null }),
    dismissMessage: () => setState({ message: null }),
    dismissStorageNotice: () => setState({ storageNotice: false }),
  };
}
