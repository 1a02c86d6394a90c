/**
 * Pages, sheets and dialogs open and close at once, so the second half of a double tap would land on
 * whatever has just come under the finger: a double tap on Send would press a digit and replace the
 * value sent. For a moment, an invisible patch covers that one spot. Every other spot takes a touch.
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

const SHIELD_MS = 450;
const SHIELD_RADIUS = 32;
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

function Patch({ touch: { x, y }, onExpire }: { touch: Touch; onExpire: () => void }): ReactNode {
  const [isTimeUp, setIsTimeUp] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTimeUp(true), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  // It stays while a finger is on it, or lifting that finger would click what lies beneath.
  useEffect(() => {
    if (isTimeUp && !isTouched) onExpire();
  }, [isTimeUp, isTouched, onExpire]);

  return (
    <View
      testID="double-tap-shield"
      onTouchStart={() => setIsTouched(true)}
      onTouchCancel={() => setIsTouched(false)}
      onTouchEnd={(event) => {
        suppressClick(event);
        setIsTouched(false);
      }}
      style={[styles.patch, { left: x - SHIELD_RADIUS, top: y - SHIELD_RADIUS }]}
    />
  );
}

export function DoubleTapShield({ children }: PropsWithChildren): ReactNode {
  const lastTouch = useRef<Touch | null>(null);
  const [shielded, setShielded] = useState<Touch | null>(null);
  const lower = useCallback(() => setShielded(null), []);
  const raise = useCallback(() => {
    const touch = lastTouch.current;
    if (touch && performance.now() - touch.time < CAUSE_MS) setShielded(touch);
  }, []);

  function noteTouch({ nativeEvent }: GestureResponderEvent): false {
    lastTouch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: performance.now() };
    return false;
  }

  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      <ShieldContext value={raise}>{children}</ShieldContext>
      {shielded && <Patch key={shielded.time} touch={shielded} onExpire={lower} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  patch: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    borderRadius: SHIELD_RADIUS,
    // On Android, gestures pass through a view that has no fill.
    backgroundColor: NEARLY_TRANSPARENT,
  },
});
