import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { View } from 'react-native';

/** What Paper's Modal lacks in a browser: Escape closes it, and the focus moves in and back. */
export function useDialogFocus(dialog: RefObject<View | null>, onDismiss: () => void): void {
  const [opener] = useState(() => document.activeElement);
  const dismissOnEscape = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.repeat) onDismiss();
  });

  useLayoutEffect(() => {
    // Captured, because a text field stops its key events from bubbling.
    document.addEventListener('keydown', dismissOnEscape, true);
    return () => document.removeEventListener('keydown', dismissOnEscape, true);
  }, []);

  useEffect(() => {
    if (!document.activeElement?.closest('[role=dialog]')) dialog.current?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [dialog, opener]);
}
