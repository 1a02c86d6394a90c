import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp, useAppState } from '@/context/app';

/** The sound is loaded once the start is over, so that the keypad does not wait for it. */
const LOAD_DELAY_MS = 500;

/** Holds a player only while it can be needed: on Android its media session can take headset buttons. */
export function useKeySound(): void {
  const { feedback } = useApp();
  const isOn = useAppState((state) => state.settings.sound);
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(feedback.loadSound, LOAD_DELAY_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      clearTimeout(timer);
      if (status === 'background') feedback.releaseSound();
      else feedback.loadSound();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      feedback.releaseSound();
    };
  }, [feedback, isOn]);
}
