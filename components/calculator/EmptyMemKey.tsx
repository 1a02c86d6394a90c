import { memo, type ReactNode, useCallback } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { useApp } from '@/context/app';
import { TouchKey } from './TouchKey';
import { type ProgKeyProps, useProgKey } from './use-prog-key';

const SWINGS = [-6, 6, -4, 4, 0];
const SWING_MS = 60;

/** A MEM key with nothing to recall. It shakes, or under reduced motion says so. */
export const EmptyMemKey = memo(function EmptyMemKey({ progKey, grid }: ProgKeyProps): ReactNode {
  const { onPress: recall, ...key } = useProgKey({ progKey, grid });
  const { actions } = useApp();
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const onPress = useCallback(async () => {
    if (recall() !== 'emptyMemory') return;
    if (await AccessibilityInfo.isReduceMotionEnabled())
      actions.setKeyHint({ code: 'emptyMemory' });
    else offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: SWING_MS }))));
  }, [recall, actions, offset]);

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
