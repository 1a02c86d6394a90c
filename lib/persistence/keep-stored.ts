/** Loads one part of the state from its storage key, then stores each change to it. */
import type { KeyValueStorage } from '@/lib/device/device';
import type { AppState, AppStore } from '@/lib/store/state';
import type { Codec } from './codec';
import { Salvage } from './salvage';
import { createWriteQueue } from './write-queue';

export async function keepStored<Part extends keyof AppState>(
  store: AppStore,
  part: Part,
  codec: Codec<AppState[Part]>,
  storage: KeyValueStorage,
): Promise<void> {
  const current = (): AppState[Part] => store.getState()[part];
  const assumed = current();
  let hasBeenRead = false;
  let hasChanged = false;

  /** Returns whether what is stored can stay as it is. */
  async function read(): Promise<boolean> {
    const text = await storage.getItem(codec.storageKey);
    if (text === null) {
      hasBeenRead = true;
      return !codec.storedAtFirstStart;
    }
    const salvage = new Salvage();
    const stored = codec.decode(salvage.json(text), assumed, salvage);
    hasBeenRead = true;
    store.setState(({ storageNotice }) => ({
      [part]: hasChanged ? codec.overlay({ stored, assumed, current: current() }) : stored,
      storageNotice: storageNotice || salvage.damaged,
    }));
    return !salvage.damaged;
  }

  const save = createWriteQueue(async () => {
    // A read that threw said nothing about what is stored, so nothing is written until one works.
    if (!hasBeenRead) await read();
    const json = codec.encode(current());
    await (json === null
      ? storage.removeItem(codec.storageKey)
      : storage.setItem(codec.storageKey, JSON.stringify(json)));
  });

  try {
    if (!(await read())) save();
  } catch {
    store.setState({ storageNotice: true });
  }
  store.subscribe((state, previous) => {
    if (state[part] === previous[part]) return;
    hasChanged = true;
    save();
  });
}
