import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useApp } from '@/context/app';
import type { PressTarget } from '@/lib/keypad/press-tracker';

export type KeyCellProps = PropsWithChildren<{
  target: PressTarget;
  style: StyleProp<ViewStyle>;
  testID: string;
}>;

/** A key that is held for long still acts on release. The default gives up after half a second. */
const MAX_PRESS_MS = 600_000;

/**
 * Reports a phone's fingers on one key to the press tracker. Each key has a native gesture of its
 * own, because `Pressable` follows one finger at a time and loses the second of two rolling thumbs.
 */
export function KeyCell({ target, testID, ...view }: KeyCellProps): ReactNode {
  const { presses } = useApp();
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .withTestId(testID)
        .maxDuration(MAX_PRESS_MS)
        // The gesture's outcome cannot be used: a second thumb on the key, as in 100, joins it on
        // Android and makes it fail on iOS. Its touch events are the same on both.
        .onTouchesDown(({ changedTouches }) => changedTouches.forEach(() => presses.down(target)))
        .onTouchesUp(() => presses.release(target))
        .onFinalize(() => presses.cancel(target)),
    [presses, target, testID],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View {...view} />
    </GestureDetector>
  );
}
