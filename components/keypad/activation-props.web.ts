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
      longPress?.run();
    },
  };
}
