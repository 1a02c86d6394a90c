/** Sound and haptics, each behind its own setting. Nothing here is awaited or ever throws. */
import type { Device } from '@/lib/device/device';
import type { PressFeedback } from '@/lib/keypad/press-tracker';
import type { AppStore } from './state';

export type Feedback = PressFeedback & { loadSound: () => void; releaseSound: () => void };

export function createFeedback(store: AppStore, { sound, haptics }: Device): Feedback {
  function give(setting: 'sound' | 'haptics', effect: () => Promise<unknown>): void {
    // A phone that cannot click or vibrate is not worth a message.
    if (store.getState().settings[setting]) effect().catch(() => {});
  }

  return {
    loadSound: () => give('sound', sound.load),
    releaseSound: () => void sound.release().catch(() => {}),
    keyDown() {
      give('haptics', haptics.keyDown);
      give('sound', sound.click);
    },
    keyHeld: () => give('haptics', haptics.keyHeld),
  };
}
