import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, Paper's Modal takes Back and the screen reader's focus. See the web sibling. */
export function useDialogFocus(_dialog: RefObject<View | null>, _onDismiss: () => void): void {}
