/** Creates the store and its actions for a device, and reads what is stored. It never rejects. */
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/lib/device/device';
import { createPressTracker, type PressTracker } from '@/lib/keypad/press-tracker';
import { type Actions, createActions } from './actions';
import { type ClipboardActions, createClipboardActions } from './clipboard-actions';
import { createFeedback, type Feedback } from './feedback';
import { persistStore } from './persist-store';
import { type AppStore, initialState } from './state';
import { createTapeActions, type TapeActions } from './tape-actions';

export type App = {
  store: AppStore;
  actions: Actions;
  tape: TapeActions;
  clipboard: ClipboardActions;
  feedback: Feedback;
  presses: PressTracker;
};

export async function startApp(device: Device): Promise<App> {
  const store = await persistStore(
    createStore(() => initialState(device.language)),
    device.storage,
  );
  const actions = createActions(store);
  const feedback = createFeedback(store, device);
  return {
    store,
    actions,
    tape: createTapeActions(store),
    clipboard: createClipboardActions(store, actions, device.clipboard),
    feedback,
    presses: createPressTracker(feedback),
  };
}
