import type { AudioPlayer } from 'expo-audio';

/** A phone may click and vibrate at any time. A browser may not: see the web sibling. */
export function isFeedbackAllowed(): boolean {
  return true;
}

/** Android reports a player that has reached its end as not loaded, so `isLoaded` is no guide. */
export function canPlay(_player: AudioPlayer): boolean {
  return true;
}
