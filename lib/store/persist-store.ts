import type { KeyValueStorage } from '@/lib/device/device';
import { entryCodec } from '@/lib/persistence/entry-codec';
import { persistSlice, type Slice } from '@/lib/persistence/persist-slice';
import { placementsCodec } from '@/lib/persistence/placements-codec';
import { progKeysCodec } from '@/lib/persistence/prog-keys-codec';
import { recentResultsCodec } from '@/lib/persistence/recent-results-codec';
import { settingsCodec } from '@/lib/persistence/settings-codec';
import type { AppState, AppStore } from './state';

/** Reads all that is stored into the store, and stores each change from then on. */
export async function persistStore(store: AppStore, storage: KeyValueStorage): Promise<void> {
  const slice = <Name extends keyof AppState>(name: Name): Slice<AppState[Name]> => ({
    get: () => store.getState()[name],
    set: (value) => store.setState({ [name]: value }),
    subscribe: (onChange) =>
      store.subscribe((state, previous) => {
        if (state[name] !== previous[name]) onChange();
      }),
    reportUnreadable: () => store.setState({ storageNotice: true }),
  });

  await Promise.all([
    persistSlice(slice('progKeys'), progKeysCodec, storage),
    persistSlice(slice('basePlacements'), placementsCodec, storage),
    persistSlice(slice('settings'), settingsCodec, storage),
    persistSlice(slice('calculation'), entryCodec, storage),
    persistSlice(slice('recentResults'), recentResultsCodec, storage),
  ]);
}
