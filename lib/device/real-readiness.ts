import type { AudioPlayer } from 'expo-audio';

/** A phone may click and vibrate at any time. A browser may not: see the web sibling. */
export function isFeedbackAllowed(): boolean {
  return true;
}

/** A phone's player takes `play` at once, and starts when it has loaded. */
export async function whenPlayable(_player: AudioPlayer): Promise<void> {}
