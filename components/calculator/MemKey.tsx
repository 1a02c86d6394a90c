import { memo, type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { TouchKey } from './TouchKey';
import { type ProgKeyProps, useProgKey } from './use-prog-key';

const SWINGS = [-6, 6, -4, 4, 0];
const SWING_MS = 60;

/** A MEM key. It shakes when it is pressed with nothing to recall. */
export const MemKey = memo(function MemKey({ progKey, grid }: ProgKeyProps): ReactNode {
  const { onPress: recall, ...key } = useProgKey(progKey);
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const onPress = useCallback(() => {
    if (recall() !== 'emptyMemory') return;
    offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: SWING_MS }))));
  }, [recall, offset]);

  return (
    <TouchKey {...key} grid={grid} onPress={onPress}>
      {(cap) => (
        <Animated.View style={[styles.fill, shake]}>
          <ProgKeyCap {...cap} progKey={progKey} />
        </Animated.View>
      )}
    </TouchKey>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
