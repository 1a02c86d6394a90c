import { Platform, type View } from 'react-native';
import { PRESSED_OPACITY } from '@/constants/tokens';

const PRESSED = { opacity: PRESSED_OPACITY, transform: 'scale(0.94)' };
const RESTING = { opacity: 1, transform: 'scale(1)' };

type PressedLook = { attach: (view: View | null) => void; show: (pressed: boolean) => void };

/** Sets the look on a key's view itself. As state, it would cost two more renders for every press. */
export function createPressedLook(): PressedLook {
  let cap: View | null = null;
  return {
    attach(view) {
      cap = view;
    },
    show(pressed) {
      const style = pressed ? PRESSED : RESTING;
      if (Platform.OS !== 'web') cap?.setNativeProps({ style });
      else if (cap instanceof HTMLElement) Object.assign(cap.style, style);
    },
  };
}
