import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

/** Chromium takes a quick slide for a fling though nothing scrolls, and spends the next tap on stopping it. */
export function usePreventFling(view: RefObject<View | null>, enabled: boolean): void {
  useEffect(() => {
    const element = view.current;
    if (!enabled || !(element instanceof HTMLElement)) return undefined;
    const preventFling = (event: Event): void => event.preventDefault();
    element.addEventListener('touchmove', preventFling, { passive: false });
    return () => element.removeEventListener('touchmove', preventFling);
  }, [view, enabled]);
}
