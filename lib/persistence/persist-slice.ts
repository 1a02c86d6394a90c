/** Loads one part of the state from its storage key, then stores each change to it. */
import type { KeyValueStorage } from '@/lib/device/device';
import type { Codec } from './codec';
import { LenientParser } from './lenient-parser';
import { createWriteQueue } from './write-queue';

/** One part of the app's state, as far as storing it needs to know. */
export type Slice<T> = {
  get: () => T;
  set: (value: T) => void;
  subscribe: (onChange: () => void) => void;
  reportUnreadable: () => void;
};

export async function persistSlice<T>(
  slice: Slice<T>,
  codec: Codec<T>,
  storage: KeyValueStorage,
): Promise<void> {
  const assumed = slice.get();
  let hasBeenRead = false;
  let hasChanged = false;

  /** Returns whether what is stored can stay as it is. */
  async function read(): Promise<boolean> {
    const text = await storage.getItem(codec.storageKey);
    if (text === null) {
      hasBeenRead = true;
      return !codec.storedAtFirstStart;
    }
    const parser = new LenientParser();
    const stored = codec.decode(parser.json(text), assumed, parser);
    hasBeenRead = true;
    slice.set(hasChanged ? codec.merge({ stored, assumed, current: slice.get() }) : stored);
    if (parser.damaged) slice.reportUnreadable();
    return !parser.damaged;
  }

  const save = createWriteQueue(async () => {
    // A read that threw said nothing about what is stored, so nothing is written until one works.
    if (!hasBeenRead) await read();
    const json = codec.encode(slice.get());
    await (json === null
      ? storage.removeItem(codec.storageKey)
      : storage.setItem(codec.storageKey, JSON.stringify(json)));
  });

  try {
    if (!(await read())) save();
  } catch {
    slice.reportUnreadable();
  }
  slice.subscribe(() => {
    hasChanged = true;
    save();
  });
}
