import { router } from 'expo-router';

/** Unlike `router.back`, this cannot go back twice on a double tap, and it works without history. */
export function goBackTo(destination: '/' | '/settings' = '/'): void {
  router.dismissTo(destination);
}
