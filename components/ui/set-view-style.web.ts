import type { View, ViewStyle } from 'react-native';

export function setViewStyle(view: View | null, style: ViewStyle): void {
  if (view instanceof HTMLElement) Object.assign(view.style, style);
}
