/** Puts the app together on a device, with all that was stored read in. It never rejects. */
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/lib/device/device';
import { createPressTracker, type PressTracker } from '@/lib/keypad/press-tracker';
import { entryCodec } from '@/lib/persistence/entry-codec';
import { keepStored } from '@/lib/persistence/keep-stored';
import { placementsCodec } from '@/lib/persistence/placements-codec';
import { progKeysCodec } from '@/lib/persistence/prog-keys-codec';
import { recentResultsCodec } from '@/lib/persistence/recent-results-codec';
import { settingsCodec } from '@/lib/persistence/settings-codec';
import { type Actions, createActions } from './actions';
import { type ClipboardActions, createClipboardActions } from './clipboard-actions';
import { createFeedback, type Feedback } from './feedback';
import { type AppStore, firstState } from './state';

export type App = {
  store: AppStore;
  actions: Actions;
  clipboard: ClipboardActions;
  feedback: Feedback;
  presses: PressTracker;
};

export async function startApp(device: Device): Promise<App> {
  const store = createStore(() => firstState(device.language()));
  await Promise.all([
    keepStored(store, 'progKeys', progKeysCodec, device.storage),
    keepStored(store, 'basePlacements', placementsCodec, device.storage),
    keepStored(store, 'settings', settingsCodec, device.storage),
    keepStored(store, 'calculation', entryCodec, device.storage),
    keepStored(store, 'recentResults', recentResultsCodec, device.storage),
  ]);
  const actions = createActions(store);
  const feedback = createFeedback(store, device);
  return {
    store,
    actions,
    clipboard: createClipboardActions(store, actions, device.clipboard),
    feedback,
    presses: createPressTracker(feedback),
  };
}
