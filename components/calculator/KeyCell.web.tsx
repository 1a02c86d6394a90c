import type { ReactNode } from 'react';
import { type PointerEvent, View } from 'react-native';
import { suppressClick } from '@/components/ui/suppress-click';
import { useApp } from '@/context/app';
import type { KeyCellProps } from './KeyCell';

/**
 * Reports a browser's pointers on one key to the press tracker. The browser already follows each
 * finger; gesture-handler would do it again in script, at a third of the cost of a press.
 */
export function KeyCell({ target, style, children }: KeyCellProps): ReactNode {
  const { presses } = useApp();
  const cancel = (): void => presses.cancel(target);

  function onPointerDown({ nativeEvent: pointer, target: element }: PointerEvent): void {
    if (pointer.button !== 0) return;
    // Browsers capture a touch on its first element, which would stop `onPointerLeave` from firing.
    if (element instanceof Element) element.releasePointerCapture(pointer.pointerId);
    presses.down(target);
  }

  return (
    <View
      style={style}
      onPointerDown={onPointerDown}
      onPointerUp={() => presses.release(target)}
      onPointerLeave={cancel}
      onPointerCancel={cancel}
      onTouchEnd={suppressClick}
    >
      {children}
    </View>
  );
}
