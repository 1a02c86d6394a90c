import { Platform } from 'react-native';

/** Until the first tap has ended, a browser answers sound and vibration with a console error. */
export function browserAwaitsFirstTap(): boolean {
  return Platform.OS === 'web' && !navigator.userActivation.hasBeenActive;
}
