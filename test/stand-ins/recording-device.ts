import { createMemoryStorage } from './memory-storage';

/** A device that counts what it is asked to do. */
export function createRecordingDevice({ stored = {}, language = 'en', clipboard = '' } = {}) {
  const counts = { clicks: 0, haptics: 0, holdHaptics: 0, clipboardReads: 0 };
  const count = (name) => async () => {
    counts[name]++;
  };
  const device = {
    counts,
    clipboardText: clipboard,
    storage: createMemoryStorage(stored),
    haptics: { keyDown: count('haptics'), keyHeld: count('holdHaptics') },
    hasPlayer: false,
    sound: {
      load: async () => void (device.hasPlayer = true),
      click: count('clicks'),
      release: async () => void (device.hasPlayer = false),
    },
    clipboard: {
      async read() {
        counts.clipboardReads++;
        return device.clipboardText;
      },
      async write(text) {
        device.clipboardText = text;
        return true;
      },
    },
    language: () => language,
  };
  return device;
}
