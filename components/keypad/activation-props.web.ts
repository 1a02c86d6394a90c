import type { DOMAttributes } from 'react';
import type { KeyActions } from './activation-props';

export function activationProps({ press, longPress }: KeyActions): DOMAttributes<Element> {
  return {
    onClick(event) {
      // `detail` is 0 only for a keyboard or a screen reader. Other clicks were handled as touches.
      if (event.detail === 0) press.run();
    },
    onContextMenu(event) {
      event.preventDefault();
      // A held finger opens the context menu too, after its own long press has already acted.
      const { nativeEvent } = event;
      const isFinger = nativeEvent instanceof PointerEvent && nativeEvent.pointerType === 'touch';
      if (!isFinger) longPress?.run();
    },
  };
}
