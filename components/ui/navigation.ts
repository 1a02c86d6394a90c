import { router } from 'expo-router';

/** Names where it goes, so that a double tap cannot go back twice, and a page opened by its address has somewhere to go. */
export function goBackTo(destination: '/' | '/settings' = '/'): void {
  router.dismissTo(destination);
}
