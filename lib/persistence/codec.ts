import type { LenientParser } from './lenient-parser';

/** How one part of the app's state is kept under one storage key. */
export type Codec<T> = {
  storageKey: string;
  /** For defaults that come from the device, and should not change when the device does. */
  storedAtFirstStart?: boolean;
  /** Null stores nothing: the key is removed. */
  encode: (value: T) => unknown;
  /** Takes any JSON, keeps what is good in it, and fills in the rest from `fallback`. */
  decode: (json: unknown, fallback: T, parser: LenientParser) => T;
};
