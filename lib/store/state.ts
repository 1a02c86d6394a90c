import type { StoreApi } from 'zustand/vanilla';
import type { ShapeId } from '@/constants/shape-drawings';
import type { Amount } from '@/lib/engine/arithmetic';
import { type Calculation, CLEARED, type ValidCalculation } from '@/lib/engine/calculation';
import type { IgnoredReason } from '@/lib/engine/ignored-keys';
import type { SentShape } from '@/lib/geometry/sent-shape';
import { DEFAULT_PLACEMENTS, type Placement } from '@/lib/keypad/placements';
import { DEFAULT_PROG_KEYS, type ProgKey } from '@/lib/keypad/prog-keys';
import type { NumberRefusal } from '@/lib/numbers/parse-number';
import type { RecentResult } from '@/lib/recent/recent-results';
import { initialSettings, type Settings } from '@/lib/settings';

/** The step being corrected, and how far the list was scrolled. The tape opens with neither. */
export type TapePlace = { editedStep?: number; scrollOffset?: number };

/** A sheet or dialog over the calculator. */
export type Overlay =
  | { kind: 'keyEditor'; slot: number }
  | { kind: 'recentResults' }
  | ({ kind: 'tape' } & TapePlace)
  | { kind: 'pasteDialog'; asDecimal: Amount; asThousands: Amount };

/** A short message over the display, or in the open sheet. */
export type Message =
  | {
      code:
        'copyFailed' | 'pasteFailed' | 'pasteEmpty' | 'pasteRounded' | 'pasteLate' | 'reopenFailed';
    }
  | { code: 'copiedNumber'; number: string }
  | { code: 'copiedLines'; count: number }
  | { code: 'pasteRefused'; refusal: NumberRefusal }
  | { code: 'keyCleared' | 'keyChanged'; previous: ProgKey };

/** Why a key did nothing. It shows on the subtotal line for a moment. */
export type KeyHint = {
  code: Exclude<IgnoredReason, 'calculationFull'> | 'noBrackets' | 'unknownKey' | 'emptyMemory';
  /** What is written on the key. */
  sign?: string;
};

type Undo = {
  calculation: ValidCalculation;
  /** Whether it is a whole wiped calculation, which also heads the recent results as unfinished. */
  isWiped: boolean;
};

export type StoredState = {
  calculation: Calculation;
  progKeys: ProgKey[];
  basePlacements: Placement[];
  settings: Settings;
  recentResults: RecentResult[];
};

export type AppState = StoredState & {
  undo: Undo | null;
  lastShapes: Partial<Record<ShapeId, SentShape>>;
  overlay: Overlay | null;
  /** The sheet whose button has a finger on it. It is rendered hidden, so that lifting only shows it. */
  preparedOverlay: Overlay | null;
  clipboardMenuOpen: boolean;
  message: Message | null;
  keyHint: KeyHint | null;
  /** These two notices stay until they are dismissed. */
  limitNotice: boolean;
  storageNotice: boolean;
  /** The stored parts that no read has brought in yet. */
  unread: (keyof StoredState)[];
};

/** An updater must be pure: it is run again on stored data that is read late. */
export type Update = Partial<AppState> | ((state: AppState) => Partial<AppState>);

export type AppStore = Omit<StoreApi<AppState>, 'setState'> & {
  setState: (update: Update) => void;
};

/** An error blocks shapes, the tape, recent results and the clipboard until C, a digit or Undo. */
export function isInputBlocked({ calculation }: AppState): boolean {
  return calculation.phase === 'failed';
}

/** Which snackbar the display shows. While a sheet is open, a message belongs to the sheet. */
export function displayNotice(state: AppState): 'message' | 'limitNotice' | 'storageNotice' | null {
  if (state.message && !state.overlay) return 'message';
  if (state.limitNotice) return 'limitNotice';
  return state.storageNotice ? 'storageNotice' : null;
}

export function initialState(getDeviceLanguage: () => string | null): AppState {
  return {
    calculation: CLEARED,
    progKeys: DEFAULT_PROG_KEYS,
    basePlacements: DEFAULT_PLACEMENTS,
    settings: initialSettings(getDeviceLanguage),
    recentResults: [],
    undo: null,
    lastShapes: {},
    overlay: null,
    preparedOverlay: null,
    clipboardMenuOpen: false,
    message: null,
    keyHint: null,
    limitNotice: false,
    storageNotice: false,
    unread: [],
  };
}
