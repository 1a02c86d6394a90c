import type { GestureResponderEvent } from 'react-native';

/**
 * For `onTouchEnd`. A browser follows a touch with a click on whatever is under the finger by
 * then, such as the backdrop of the sheet that the touch has just opened.
 */
export function suppressClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}
