/**
 * Turns fingers into key presses. A key acts when its finger lifts or as soon as another key goes
 * down, so two rolling thumbs lose nothing and keep their order.
 */
export type PressTarget = {
  onPress: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
  showPressed?: (pressed: boolean) => void;
};
export type PressFeedback = { keyDown: () => void; keyHeld: () => void };

export type PressTracker = {
  down: (target: PressTarget) => void;
  release: (target: PressTarget) => void;
  /** Without a target, cancels whichever key is down. */
  cancel: (target?: PressTarget) => void;
  /** A complete press from a screen reader or a hardware key. */
  activate: (target: PressTarget) => void;
  hold: (target: PressTarget) => void;
};

export const LONG_PRESS_MS = 450;

export function createPressTracker(feedback: PressFeedback): PressTracker {
  let waiting: PressTarget | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function takeWaiting(): PressTarget | null {
    const target = waiting;
    waiting = null;
    clearTimeout(holdTimer);
    target?.showPressed?.(false);
    return target;
  }

  function hold(target: PressTarget): void {
    if (!target.onLongPress) return;
    takeWaiting();
    feedback.keyHeld();
    target.onLongPress();
  }

  return {
    down(target) {
      takeWaiting()?.onPress();
      waiting = target;
      target.showPressed?.(true);
      target.onPressIn?.();
      if (target.onLongPress) holdTimer = setTimeout(() => hold(target), LONG_PRESS_MS);
      feedback.keyDown();
    },
    release(target) {
      if (waiting === target) takeWaiting()?.onPress();
    },
    cancel(target) {
      if (!target || waiting === target) takeWaiting();
    },
    activate(target) {
      takeWaiting()?.onPress();
      target.onPress();
      feedback.keyDown();
    },
    hold,
  };
}
