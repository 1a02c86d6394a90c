/**
 * Turns fingers into key presses. A key acts when its finger lifts or as soon as another key goes
 * down, so two rolling thumbs lose nothing and keep their order.
 */
import type { Point } from './grid';

export type PressTarget = {
  onTap: () => void;
  onHold?: () => void;
  showPressed?: (pressed: boolean) => void;
};
export type PressFeedback = { keyDown: () => void; keyHeld: () => void };

export type PressTracker = {
  down: (target: PressTarget, at: Point) => void;
  release: (target: PressTarget) => void;
  cancel: (target: PressTarget) => void;
  /** A whole press with no finger: a screen reader's, or a hardware key's. */
  activate: (target: PressTarget) => void;
  hold: (target: PressTarget) => void;
  /** Notes a touch on a sheet or page that covers the keypad. */
  touchedAbove: (at: Point) => void;
};

export const HOLD_MS = 450;
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 14;

export function createPressTracker(feedback: PressFeedback): PressTracker {
  let waiting: PressTarget | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let touchAbove: (Point & { time: number }) | null = null;

  function takeWaiting(): PressTarget | null {
    const target = waiting;
    waiting = null;
    clearTimeout(holdTimer);
    target?.showPressed?.(false);
    return target;
  }

  // Send closes its form at once, so the second half of a double tap lands on the key beneath it
  // and would replace the value just sent.
  function echoesTouchAbove({ x, y }: Point): boolean {
    return (
      touchAbove !== null &&
      performance.now() - touchAbove.time < DOUBLE_TAP_MS &&
      Math.hypot(x - touchAbove.x, y - touchAbove.y) < DOUBLE_TAP_REACH
    );
  }

  function hold(target: PressTarget): void {
    if (!target.onHold) return;
    takeWaiting();
    feedback.keyHeld();
    target.onHold();
  }

  return {
    down(target, at) {
      if (echoesTouchAbove(at)) return;
      touchAbove = null;
      takeWaiting()?.onTap();
      waiting = target;
      target.showPressed?.(true);
      if (target.onHold) holdTimer = setTimeout(() => hold(target), HOLD_MS);
      feedback.keyDown();
    },
    release(target) {
      if (waiting === target) takeWaiting()?.onTap();
    },
    cancel(target) {
      if (waiting === target) takeWaiting();
    },
    activate(target) {
      takeWaiting()?.onTap();
      target.onTap();
      feedback.keyDown();
    },
    hold,
    touchedAbove(at) {
      touchAbove = { ...at, time: performance.now() };
    },
  };
}
