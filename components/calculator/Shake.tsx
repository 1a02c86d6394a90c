import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SWINGS = [-6, 6, -4, 4, 0];
const SWING_MS = 60;

/** Shakes its children each time that `count` goes up. Reanimated skips it under reduced motion. */
export function Shake({ count, children }: PropsWithChildren<{ count: number }>): ReactNode {
  const [countAtMount] = useState(count);
  const offset = useSharedValue(0);
  const swing = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (count > countAtMount)
      offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: SWING_MS }))));
  }, [count, countAtMount, offset]);
  return <Animated.View style={[styles.fill, swing]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
