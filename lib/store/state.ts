import type { StoreApi } from 'zustand/vanilla';
import type { Amount } from '@/lib/engine/arithmetic';
import { type Calculation, CLEARED } from '@/lib/engine/calculation';
import { FIRST_PLACEMENTS, type Placement } from '@/lib/keypad/placements';
import { FIRST_PROG_KEYS, type ProgKey } from '@/lib/keypad/prog-keys';
import type { NumberProblem } from '@/lib/numbers/read-number';
import type { RecentResult } from '@/lib/recent-results';
import { firstSettings, type Settings } from '@/lib/settings';

/** A sheet or dialog over the calculator. */
export type Overlay =
  | { kind: 'keyEditor'; progKey: ProgKey }
  | { kind: 'recentResults' }
  | { kind: 'pasteQuestion'; asDecimal: Amount; asThousands: Amount };

/** A short message over the display. */
export type Message =
  | {
      code:
        'calculationFull' | 'copied' | 'copyFailed' | 'pasteFailed' | 'pasteEmpty' | 'pasteRounded';
    }
  | { code: 'pasteRefused'; problem: NumberProblem };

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
  clipboardOffered: boolean;
  message: Message | null;
  storageNotice: boolean;
};

export type AppStore = StoreApi<AppState>;

/** An error blocks shapes, recent results and the clipboard until C or a digit. */
export function isInputBlocked({ calculation }: AppState): boolean {
  return calculation.phase === 'failed';
}

export function firstState(deviceLanguage: string | null): AppState {
  return {
    calculation: CLEARED,
    undoable: null,
    progKeys: FIRST_PROG_KEYS,
    basePlacements: FIRST_PLACEMENTS,
    settings: firstSettings(deviceLanguage),
    recentResults: [],
    correctableLine: null,
    overlay: null,
    clipboardOffered: false,
    message: null,
    storageNotice: false,
  };
}
