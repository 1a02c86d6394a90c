/** Loads one part of the state from storage, then stores each change to it. */
import type { KeyValueStorage } from '@/lib/device/device';
import type { Codec } from './codec';
import { LenientParser } from './lenient-parser';
import { withTimeout } from './with-timeout';
import { createWriteQueue } from './write-queue';

/** One part of the app's state, as far as storing it needs to know. */
export type Slice<T> = {
  get: () => T;
  /** Takes what was stored, and lays over it what the user has changed while it could not be read. */
  merge: (stored: T) => void;
  subscribe: (onChange: () => void) => void;
  reportUnreadable: () => void;
};

const FIRST_RETRY_MS = 250;
const MAX_RETRY_MS = 2000;

/**
 * Resolves once the first read has worked or failed, with a function that tries a failed one again
 * at once. Of several codecs the last counts, and each earlier one is the fallback of the next.
 */
export async function persistSlice<T>(
  slice: Slice<T>,
  codecs: Codec<T>[],
  storage: KeyValueStorage,
): Promise<() => void> {
  const defaults = slice.get();
  let hasBeenRead = false;
  let isReading = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const writers = codecs.map(({ storageKey, encode }) =>
    createWriteQueue(() => {
      const json = encode(slice.get());
      return json === null
        ? storage.removeItem(storageKey)
        : storage.setItem(storageKey, JSON.stringify(json));
    }),
  );
  const save = (): void => writers.forEach((write) => write());

  async function read(): Promise<void> {
    const found = await Promise.all(
      codecs.map(async (codec) => ({ codec, text: await storage.getItem(codec.storageKey) })),
    );
    // A read that hung can answer after a later one.
    if (hasBeenRead) return;
    hasBeenRead = true;
    const parser = new LenientParser();
    const stored = found.reduce(
      (fallback, { codec, text }) =>
        text === null ? fallback : codec.decode(parser.json(text), fallback, parser),
      defaults,
    );
    slice.merge(stored);
    if (parser.damaged) slice.reportUnreadable();
    const isFirstStart = found.some(({ codec, text }) => codec.storedAtFirstStart && text === null);
    if (parser.damaged || isFirstStart || slice.get() !== stored) save();
    // A failed read says nothing about what is stored, so writing starts only here.
    slice.subscribe(save);
  }

  async function keepReading(retryMs: number): Promise<void> {
    if (hasBeenRead || isReading) return;
    isReading = true;
    clearTimeout(retryTimer);
    await withTimeout(read().catch(read)).catch(() => {
      retryTimer = setTimeout(() => keepReading(Math.min(2 * retryMs, MAX_RETRY_MS)), retryMs);
    });
    isReading = false;
  }

  await keepReading(FIRST_RETRY_MS);
  if (!hasBeenRead) slice.reportUnreadable();
  return () => void keepReading(MAX_RETRY_MS);
}
