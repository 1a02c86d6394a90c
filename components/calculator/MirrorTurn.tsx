/**
 * Turns the keys over, like cards, when the calculator comes back into view after left-handed mode
 * was switched. They turn in place: keys that slid across would send a quick tap to the wrong one.
 */
import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  makeMutable,
  type SharedValue,
  useAnimatedStyle,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const TURN_MS = 420;

/** Null until the mode is first switched, so that the keypad starts without 27 animated views. */
const ScaleContext = createContext<SharedValue<number> | null>(null);

export function MirrorTurnProvider({
  mirrored,
  children,
}: PropsWithChildren<{ mirrored: boolean }>): ReactNode {
  const isFocused = useIsFocused();
  const [mirroredAtStart] = useState(mirrored);
  const [scale, setScale] = useState<SharedValue<number> | null>(null);
  if (!scale && mirrored !== mirroredAtStart) setScale(makeMutable(1));

  const lastShown = useRef(mirrored);
  useEffect(() => {
    if (!isFocused || lastShown.current === mirrored) return;
    lastShown.current = mirrored;
    scale?.set(
      withSequence(withTiming(0.1, { duration: 0 }), withTiming(1, { duration: TURN_MS })),
    );
  }, [isFocused, mirrored, scale]);

  return <ScaleContext value={scale}>{children}</ScaleContext>;
}

function ScaledView({
  scale,
  children,
}: PropsWithChildren<{ scale: SharedValue<number> }>): ReactNode {
  const turn = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  return <Animated.View style={[styles.fill, turn]}>{children}</Animated.View>;
}

/** Makes one key follow the turn. */
export function MirrorTurn({ children }: PropsWithChildren): ReactNode {
  const scale = use(ScaleContext);
  return scale ? <ScaledView scale={scale}>{children}</ScaledView> : children;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
