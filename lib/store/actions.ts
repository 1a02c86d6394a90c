/** The changes that the keypad, the editors and Settings make to the state. */
import { NEUTRAL } from '@/constants/key-colors';
import type { Command } from '@/lib/engine/calculation';
import type { SentShape } from '@/lib/geometry/sent-shape';
import { DEFAULT_PLACEMENTS, mergePlacements, type Placement } from '@/lib/keypad/placements';
import { type ProgKey, progKeyCommand } from '@/lib/keypad/prog-keys';
import type { Settings } from '@/lib/settings';
import { applyCommand } from './apply-command';
import type { AppState, AppStore, KeyHint, Overlay } from './state';

export type PressOutcome = 'sent' | 'emptyMemory' | 'openedEditor';

export type Actions = {
  /** Returns whether the calculation changed. */
  send: (command: Command) => boolean;
  pressProgKey: (slot: number) => PressOutcome;
  editProgKey: (slot: number) => void;
  saveProgKey: (key: ProgKey) => void;
  restoreProgKey: (key: ProgKey) => void;
  savePlacements: (before: Placement[], after: Placement[]) => void;
  resetKeypad: () => void;
  changeSettings: (change: Partial<Settings>) => void;
  rememberShape: (shape: SentShape) => void;
  prepareOverlay: (overlay: Overlay) => void;
  openOverlay: (overlay: Overlay) => void;
  closeOverlay: () => void;
  setKeyHint: (hint: KeyHint | null) => void;
  dismissMessage: () => void;
  dismissNotice: (notice: 'limitNotice' | 'storageNotice') => void;
};

function withKey({ progKeys }: AppState, saved: ProgKey): Partial<AppState> {
  return {
    progKeys: progKeys.map((key) => (key.slot === saved.slot ? saved : key)),
    message: null,
  };
}

function saveKey(state: AppState, saved: ProgKey): Partial<AppState> {
  const previous = state.progKeys[saved.slot];
  const losesContent = previous && previous.type !== 'empty' && previous.type !== saved.type;
  const code = saved.type === 'empty' ? 'keyCleared' : 'keyChanged';
  return { ...withKey(state, saved), ...(losesContent && { message: { code, previous } }) };
}

export function createActions({ getState, setState }: AppStore): Actions {
  const openOverlay = (overlay: Overlay): void =>
    setState({ overlay, preparedOverlay: null, clipboardMenuOpen: false, message: null });
  const editProgKey = (slot: number): void => openOverlay({ kind: 'keyEditor', slot });

  function send(command: Command): boolean {
    const { calculation } = getState();
    setState((state) => applyCommand(state, command));
    return getState().calculation !== calculation;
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
    saveProgKey: (key) => setState((state) => saveKey(state, key)),
    restoreProgKey: (key) => setState((state) => withKey(state, key)),
    savePlacements: (before, after) =>
      setState(({ basePlacements }) => ({
        basePlacements: mergePlacements(basePlacements, before, after),
      })),
    resetKeypad: () =>
      setState(({ progKeys }) => ({
        basePlacements: DEFAULT_PLACEMENTS,
        progKeys: progKeys.map((key) => ({ ...key, colorIndex: NEUTRAL })),
      })),
    changeSettings: (change) =>
      setState(({ settings }) => ({ settings: { ...settings, ...change } })),
    rememberShape: (shape) =>
      setState(({ lastShapes }) => ({ lastShapes: { ...lastShapes, [shape.shapeId]: shape } })),
    prepareOverlay: (preparedOverlay) => setState({ preparedOverlay }),
    openOverlay,
    closeOverlay: () => setState({ overlay: null, message: null }),
    setKeyHint: (keyHint) => setState({ keyHint }),
    dismissMessage: () => setState({ message: null }),
    dismissNotice: (notice) => setState({ [notice]: false }),
  };
}
