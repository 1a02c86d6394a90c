/** Lifting, dragging and dropping one key. All of the motion runs on the UI thread. */
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cellAt, type KeyGrid, positionAt } from '@/lib/keypad/grid';

type Options = {
  position: number;
  grid: KeyGrid;
  /** The position of the key that a drop would swap with. */
  dropTarget: SharedValue<number | null>;
  onLift: () => void;
  onDrop: (position: number) => void;
  /** For a key that was lifted and never moved. */
  onPress: () => void;
};
type AnimatedStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;
type KeyDrag = { drag: PanGesture; positionStyle: AnimatedStyle; highlight: AnimatedStyle };

const LIFT_AFTER_MS = 300;
const MOVE_THRESHOLD = 10;
const TIMING = { duration: 180 };

export function useKeyDrag({
  position,
  grid,
  dropTarget,
  onLift,
  onDrop,
  onPress,
}: Options): KeyDrag {
  const { left, top, width, height } = cellAt(position, grid);
  const x = useSharedValue(left);
  const y = useSharedValue(top);
  const span = useSharedValue(width);
  const lift = useSharedValue(0);
  const hasMoved = useSharedValue(false);
  const grip = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    x.set(withTiming(left, TIMING));
    y.set(withTiming(top, TIMING));
    span.set(withTiming(width, TIMING));
  }, [left, top, width, x, y, span]);

  function positionUnderFinger(moved: {
    translationX: number;
    translationY: number;
  }): number | null {
    'worklet';
    const start = grip.get();
    return positionAt({ x: start.x + moved.translationX, y: start.y + moved.translationY }, grid);
  }

  const drag = Gesture.Pan()
    .activateAfterLongPress(LIFT_AFTER_MS)
    .maxPointers(1)
    .onStart((event) => {
      grip.set({ x: left + event.x, y: top + event.y });
      hasMoved.set(false);
      lift.set(withTiming(1, TIMING));
      scheduleOnRN(onLift);
    })
    .onUpdate((event) => {
      if (Math.hypot(event.translationX, event.translationY) > MOVE_THRESHOLD) hasMoved.set(true);
      x.set(left + event.translationX);
      y.set(top + event.translationY);
      dropTarget.set(positionUnderFinger(event));
    })
    .onEnd((event, wasDropped) => {
      if (wasDropped && !hasMoved.get()) scheduleOnRN(onPress);
      const target = wasDropped && hasMoved.get() ? positionUnderFinger(event) : null;
      dropTarget.set(null);
      lift.set(withTiming(0, TIMING));
      if (target === null || target === position) {
        x.set(withTiming(left, TIMING));
        y.set(withTiming(top, TIMING));
      } else {
        scheduleOnRN(onDrop, target);
      }
    });

  const positionStyle = useAnimatedStyle<ViewStyle>(() => ({
    width: span.get(),
    height,
    zIndex: lift.get() > 0 ? 2 : 1,
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: 1 + 0.1 * lift.get() },
      { rotate: `${-3 * lift.get()}deg` },
    ],
  }));
  const highlight = useAnimatedStyle<ViewStyle>(() => ({
    opacity: dropTarget.get() === position ? 1 : lift.get(),
  }));
  return { drag, positionStyle, highlight };
}
