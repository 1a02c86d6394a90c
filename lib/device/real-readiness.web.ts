import type { AudioPlayer } from 'expo-audio';

/** Until the first tap has ended, a browser answers sound and vibration with a console error. */
export function isFeedbackAllowed(): boolean {
  return navigator.userActivation.hasBeenActive;
}

/** The web player's failure to play is an unhandled rejection, which cannot be caught. */
export function whenPlayable(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      subscription.remove();
      if (isLoaded) resolve();
      else reject(new Error('The click did not load'));
    });
  });
}
