import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/lib/layout/calculator-layout';

/** A view's size, null until it is laid out, and the `onLayout` that keeps it current. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // In a browser, a screen that another covers has no size.
    if (layout.width > 0) setSize(layout);
  }, []);
  return [size, onLayout];
}
