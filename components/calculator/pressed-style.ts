import type { View } from 'react-native';
import { setViewStyle } from '@/components/ui/set-view-style';
import { PRESSED_OPACITY } from '@/constants/tokens';

const PRESSED = { opacity: PRESSED_OPACITY, transform: 'scale(0.94)' };
const RESTING = { opacity: 1, transform: 'scale(1)' };

type PressedStyle = { attach: (view: View | null) => void; show: (pressed: boolean) => void };

/** Styles a pressed key directly. React state would cost two more renders for every press. */
export function createPressedStyle(): PressedStyle {
  let cap: View | null = null;
  return {
    attach(view) {
      cap = view;
    },
    show: (pressed) => setViewStyle(cap, pressed ? PRESSED : RESTING),
  };
}
