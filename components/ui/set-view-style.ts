import type { View, ViewStyle } from 'react-native';

/** Changes a view's style without rendering it again. */
export function setViewStyle(view: View | null, style: ViewStyle): void {
  view?.setNativeProps({ style });
}
