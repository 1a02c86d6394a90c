import { useEffect, useEffectEvent } from 'react';

/** The router cannot refuse a browser's Back, so the browser is asked to. */
export function useBackGuard(enabled: boolean, onBack: () => void): void {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    if (!enabled) return undefined;
    window.navigation.addEventListener('navigate', onNavigate);
    return () => window.navigation.removeEventListener('navigate', onNavigate);
  }, [enabled]);
}
