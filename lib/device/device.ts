/** What the app needs from the phone. The entry point hands in the real one, and tests a stand-in. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Any promise here may reject. */
export type Device = {
  storage: KeyValueStorage;
  haptics: { keyDown: () => Promise<void>; keyHeld: () => Promise<void> };
  sound: { load: () => Promise<unknown>; click: () => Promise<void>; release: () => Promise<void> };
  clipboard: { read: () => Promise<string>; write: (text: string) => Promise<boolean> };
  /** The phone's first language, such as `sk`. */
  language: () => string | null;
};
