import type { ViewProps } from 'react-native';
import { activationProps, type KeyActions } from './activation-props';

/** Makes a key a button for screen readers and keyboards, which gestures never hear from. */
export function accessibilityProps(label: string, actions: KeyActions): ViewProps {
  return { accessible: true, role: 'button', 'aria-label': label, ...activationProps(actions) };
}
