/**
 * Forms and sheets open and close at once, so the second half of a double tap would land on
 * whatever has just come under the finger: a double tap on Send would press a digit and replace the
 * value sent. For a moment, an unseen patch covers that one spot. Every other spot takes a touch.
 */
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { NEARLY_TRANSPARENT } from '@/constants/tokens';
import { suppressClick } from './suppress-click';

type Touch = { x: number; y: number; time: number };

const SHIELD_MS = 300;
const REACH = 14;
/** A change later than this was not caused by the last touch. */
const CAUSE_MS = 1000;

const ShieldContext = createContext(() => {});

/** Shields the spot last touched when the calling component appears, and again when it leaves. */
export function useDoubleTapShield(): void {
  const raise = use(ShieldContext);
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [raise]);
}

export function DoubleTapShield({ children }: PropsWithChildren): ReactNode {
  const lastTouch = useRef<Touch | null>(null);
  const [shielded, setShielded] = useState<Touch | null>(null);

  const raise = useCallback(() => {
    const touch = lastTouch.current;
    if (touch && performance.now() - touch.time < CAUSE_MS) setShielded(touch);
  }, []);
  useEffect(() => {
    if (!shielded) return undefined;
    const lowering = setTimeout(() => setShielded(null), SHIELD_MS);
    return () => clearTimeout(lowering);
  }, [shielded]);

  function noteTouch({ nativeEvent }: GestureResponderEvent): false {
    lastTouch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: performance.now() };
    return false;
  }

  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      <ShieldContext value={raise}>{children}</ShieldContext>
      {shielded && (
        <View
          onTouchEnd={suppressClick}
          style={[styles.patch, { left: shielded.x - REACH, top: shielded.y - REACH }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  // On Android, gestures pass through a view that has no fill.
  patch: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    backgroundColor: NEARLY_TRANSPARENT,
  },
});
