import type { DOMAttributes } from 'react';
import type { KeyActions } from './activation-props';

export function activationProps({ press, longPress }: KeyActions): DOMAttributes<Element> {
  return {
    onClick(event) {
      // A click that a finger or a mouse made has a count, and has been handled as a touch.
      if (event.detail === 0) press.run();
    },
    onContextMenu(event) {
      event.preventDefault();
      longPress?.run();
    },
  };
}
