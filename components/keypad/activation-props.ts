import type { ViewProps } from 'react-native';

type KeyAction = { label: string; run: () => void };
export type KeyActions = { press: KeyAction; longPress?: KeyAction };

export function activationProps({ press, longPress }: KeyActions): ViewProps {
  return {
    // VoiceOver's double tap arrives here, and TalkBack's as the `activate` action.
    onAccessibilityTap: press.run,
    accessibilityActions: [
      { name: 'activate', label: press.label },
      ...(longPress ? [{ name: 'longpress', label: longPress.label }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      (nativeEvent.actionName === 'activate' ? press : longPress)?.run(),
  };
}
