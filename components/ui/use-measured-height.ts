import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height and the `onLayout` that keeps it current. As high as expected, it costs no render. */
export function useMeasuredHeight(expected: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(Math.round(expected));

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that another covers has no size.
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }

  return [height, onLayout];
}
