import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

type Props = PropsWithChildren<{ mirrored: boolean }>;

const TURN_MS = 420;

/**
 * Turns a key over, like a card, when the calculator comes back into view with its hand changed.
 * It turns in place, because keys that glided across would send a quick tap to the wrong one.
 */
export function MirrorTurn({ mirrored, children }: Props): ReactNode {
  const isInView = useIsFocused();
  const lastSeen = useRef(!mirrored);
  const width = useSharedValue(1);
  const turn = useAnimatedStyle(() => ({ transform: [{ scaleX: width.get() }] }));
  useEffect(() => {
    if (!isInView || lastSeen.current === mirrored) return;
    lastSeen.current = mirrored;
    width.set(withSequence(withTiming(0.1, { duration: 0 }), withTiming(1, { duration: TURN_MS })));
  }, [isInView, mirrored, width]);
  return <Animated.View style={[styles.fill, turn]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
