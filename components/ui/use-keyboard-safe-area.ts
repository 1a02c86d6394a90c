import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredHeight } from './use-measured-height';

type KeyboardSafeArea = {
  height: number;
  /** The safe area's insets. There is none at the bottom while the keyboard covers the home bar. */
  insets: EdgeInsets;
  /** For `KeyboardAvoidingContainer`. */
  onLayout: (event: LayoutChangeEvent) => void;
};

export function useKeyboardSafeArea(): KeyboardSafeArea {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, onLayout] = useMeasuredHeight(window.height);
  const keyboardHeight = Math.max(0, window.height - height);
  return {
    height,
    insets: { ...insets, bottom: Math.max(0, insets.bottom - keyboardHeight) },
    onLayout,
  };
}
