import { asStoredTexts } from '../stored-data';

/** Storage in a map. Seed it with a string for corrupt text; set `failRead` or `failWrite` to make it throw. */
export function createMemoryStorage(stored = {}) {
  const texts = new Map(asStoredTexts(stored));

  async function write(key, apply) {
    storage.attempts.push(key);
    await storage.delayWrite(key);
    if (storage.failWrite(key)) throw new Error('The write failed');
    apply();
  }

  const storage = {
    texts,
    attempts: [],
    failRead: (_key) => false,
    failWrite: (_key) => false,
    delayRead: async (_key) => {},
    delayWrite: async (_key) => {},
    json: (key) => JSON.parse(texts.get(key) ?? 'null'),
    async getItem(key) {
      if (storage.failRead(key)) throw new Error('The read failed');
      const text = texts.get(key) ?? null;
      await storage.delayRead(key);
      return text;
    },
    setItem: (key, text) => write(key, () => texts.set(key, text)),
    removeItem: (key) => write(key, () => texts.delete(key)),
  };
  return storage;
}
