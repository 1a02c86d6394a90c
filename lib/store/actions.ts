/** The changes that screens make to the state. */
import { NEUTRAL } from '@/constants/key-colours';
import type { Command } from '@/lib/engine/calculation';
import { FIRST_PLACEMENTS, type Placement } from '@/lib/keypad/placements';
import { type ProgKey, progKeyCommand } from '@/lib/keypad/prog-keys';
import type { Settings } from '@/lib/settings';
import { afterCommand } from './after-command';
import type { AppStore, Overlay } from './state';

export type Actions = {
  send: (command: Command) => void;
  undo: () => void;
  tapProgKey: (slot: number, onEmptyMemory: () => void) => void;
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
  const send = (command: Command): void => setState((state) => afterCommand(state, command));
  const openOverlay = (overlay: Overlay): void => setState({ overlay, clipboardOffered: false });

  function editProgKey(slot: number): void {
    const progKey = getState().progKeys[slot];
    if (progKey) openOverlay({ kind: 'keyEditor', progKey });
  }

  function tapProgKey(slot: number, onEmptyMemory: () => void): void {
    const progKey = getState().progKeys[slot];
    const command = progKey && progKeyCommand(progKey);
    if (command) send(command);
    else if (progKey?.type === 'mem') onEmptyMemory();
    else editProgKey(slot);
  }

  return {
    send,
    tapProgKey,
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
        basePlacements: FIRST_PLACEMENTS,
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
