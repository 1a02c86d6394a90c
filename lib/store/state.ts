import type { StoreApi } from 'zustand/vanilla';
import type { Amount } from '@/lib/engine/arithmetic';
import { type Calculation, CLEARED } from '@/lib/engine/calculation';
import { DEFAULT_PLACEMENTS, type Placement } from '@/lib/keypad/placements';
import { DEFAULT_PROG_KEYS, type ProgKey } from '@/lib/keypad/prog-keys';
import type { NumberError } from '@/lib/numbers/parse-number';
import type { RecentResult } from '@/lib/recent-results';
import { initialSettings, type Settings } from '@/lib/settings';

/** A sheet or dialog over the calculator. */
export type Overlay =
  | { kind: 'keyEditor'; progKey: ProgKey }
  | { kind: 'recentResults' }
  | { kind: 'pasteDialog'; asDecimal: Amount; asThousands: Amount };

/** A short message over the display. */
export type Message =
  | {
      code:
        'calculationFull' | 'copied' | 'copyFailed' | 'pasteFailed' | 'pasteEmpty' | 'pasteRounded';
    }
  | { code: 'pasteRefused'; error: NumberError };

export type AppState = {
  calculation: Calculation;
  /** What Undo would bring back. */
  undoable: Calculation | null;
  progKeys: ProgKey[];
  basePlacements: Placement[];
  settings: Settings;
  recentResults: RecentResult[];
  /** The line that the last = added, which a correction of that calculation replaces. */
  correctableLine: RecentResult | null;
  overlay: Overlay | null;
  clipboardMenuOpen: boolean;
  message: Message | null;
  storageNotice: boolean;
};

export type AppStore = StoreApi<AppState>;

/** An error blocks shapes, recent results and the clipboard until C or a digit. */
export function isInputBlocked({ calculation }: AppState): boolean {
  return calculation.phase === 'failed';
}

export function initialState(deviceLanguage: string | null): AppState {
  return {
    calculation: CLEARED,
    undoable: null,
    progKeys: DEFAULT_PROG_KEYS,
    basePlacements: DEFAULT_PLACEMENTS,
    settings: initialSettings(deviceLanguage),
    recentResults: [],
    correctableLine: null,
    overlay: null,
    clipboardMenuOpen: false,
    message: null,
    storageNotice: false,
  };
}
