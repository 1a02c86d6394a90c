import type { KeyValueStorage } from '@/lib/device/device';
import { type Calculation, isCleared, lastValid } from '@/lib/engine/calculation';
import { calculationCodec } from '@/lib/persistence/calculation-codec';
import type { Codec } from '@/lib/persistence/codec';
import { entryCodec } from '@/lib/persistence/entry-codec';
import { persistSlice, type Slice } from '@/lib/persistence/persist-slice';
import { placementsCodec } from '@/lib/persistence/placements-codec';
import { progKeysCodec } from '@/lib/persistence/prog-keys-codec';
import { recentResultsCodec } from '@/lib/persistence/recent-results-codec';
import { settingsCodec } from '@/lib/persistence/settings-codec';
import { wipe } from './calculation-updates';
import type { AppState, AppStore, StoredState, Update } from './state';

/**
 * Reads all that is stored into the store, and stores each change from then on. While some part
 * cannot be read, the returned store remembers each update, and later repeats it on what was
 * stored. Comparing states instead would miss a change back to a default, such as Reset keypad.
 */
export async function persistStore(store: AppStore, storage: KeyValueStorage): Promise<AppStore> {
  const missed: { state: AppState; update: Update }[] = [];
  const retries: (() => void)[] = [];

  function setState(update: Update): void {
    const state = store.getState();
    if (state.unread.length > 0) {
      missed.push({ state, update });
      retries.forEach((retry) => retry());
    }
    store.setState(update);
  }

  function repeatMissed<Name extends keyof StoredState>(name: Name, stored: AppState[Name]): void {
    const value = missed.reduce((current, { state, update }) => {
      const change = typeof update === 'function' ? update({ ...state, [name]: current }) : update;
      return change[name] ?? current;
    }, stored);
    store.setState({ [name]: value });
  }

  /** Keys pressed meanwhile made a calculation of their own, so the stored one counts as wiped. */
  function mergeCalculation(stored: Calculation): void {
    const states = [...missed.map(({ state }) => state), store.getState()];
    if (states.every(({ calculation }) => isCleared(calculation)))
      store.setState({ calculation: stored });
    else if (!isCleared(stored)) setState((state) => wipe(state, lastValid(stored)));
  }

  async function persist<Name extends keyof StoredState>(
    name: Name,
    codecs: Codec<AppState[Name]>[],
    merge = (stored: AppState[Name]): void => repeatMissed(name, stored),
  ): Promise<void> {
    const slice: Slice<AppState[Name]> = {
      get: () => store.getState()[name],
      merge(stored) {
        merge(stored);
        store.setState(({ unread }) => ({ unread: unread.filter((other) => other !== name) }));
      },
      subscribe: (onChange) =>
        store.subscribe((state, previous) => {
          if (state[name] !== previous[name]) onChange();
        }),
      reportUnreadable: () => store.setState({ storageNotice: true }),
    };
    store.setState(({ unread }) => ({ unread: [...unread, name] }));
    retries.push(await persistSlice(slice, codecs, storage));
  }

  await Promise.all([
    persist('progKeys', [progKeysCodec]),
    persist('basePlacements', [placementsCodec]),
    persist('settings', [settingsCodec]),
    persist('recentResults', [recentResultsCodec]),
    persist('calculation', [entryCodec, calculationCodec], mergeCalculation),
  ]);
  return { ...store, setState };
}
