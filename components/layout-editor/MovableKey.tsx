import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { accessibilityProps } from '@/components/keypad/accessibility-props';
import { BaseKeyCap } from '@/components/keypad/BaseKeyCap';
import { capCorner } from '@/components/keypad/KeyCap';
import { suppressClick } from '@/components/ui/suppress-click';
import { useApp } from '@/context/app';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { capSize, cellAt, type KeyGrid } from '@/lib/keypad/grid';
import { placementName } from '@/lib/keypad/key-legends';
import type { Placement } from '@/lib/keypad/placements';
import { useKeyDrag } from './use-key-drag';

type Props = {
  placement: Placement;
  grid: KeyGrid;
  dropTarget: SharedValue<number | null>;
  /** Whether the key is the first of a swap made by two taps. */
  marked: boolean;
  onPress: (placement: Placement) => void;
  onDrop: (keyId: BaseKeyId, position: number) => void;
};

export const MovableKey = memo(function MovableKey({
  placement,
  grid,
  dropTarget,
  marked,
  onPress,
  onDrop,
}: Props): ReactNode {
  const styles = useStyles();
  const { feedback } = useApp();
  const { t } = useTranslation();
  const { keyId, position } = placement;
  const onActivate = (): void => onPress(placement);
  const { drag, positionStyle, highlight } = useKeyDrag({
    position,
    grid,
    dropTarget,
    onLift: feedback.keyHeld,
    onDrop: (target) => onDrop(keyId, target),
    onPress: onActivate,
  });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ pointerType }, wasTapped) => {
      // Enter and Space arrive as a click as well.
      if (wasTapped && pointerType !== PointerType.KEY) onActivate();
    });
  const cell = cellAt(position, grid);
  const size = capSize(cell, grid);
  const outline = { margin: grid.gap / 2, borderRadius: capCorner(size) };
  return (
    <>
      <View style={[styles.socket, outline, { left: cell.left, top: cell.top }, size]} />
      <GestureDetector
        gesture={Gesture.Race(drag.withTestId(`drag-${keyId}`), tap.withTestId(`tap-${keyId}`))}
      >
        <Animated.View
          style={[styles.cell, { padding: grid.gap / 2 }, positionStyle]}
          onTouchEnd={suppressClick}
        >
          <BaseKeyCap
            {...accessibilityProps(placementName(placement, grid, t), {
              press: { label: t('key.press'), run: onActivate },
            })}
            testID={`place-${keyId}`}
            placement={placement}
            size={size}
          />
          <Animated.View testID={`glow-${keyId}`} style={[styles.ring, outline, highlight]} />
          {marked && (
            <View
              testID="swap-ring"
              style={[
                styles.ring,
                styles.marked,
                { borderRadius: outline.borderRadius + outline.margin },
              ]}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { position: 'absolute' },
  socket: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    transform: [{ scale: 0.96 }],
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.highlight,
    pointerEvents: 'none',
  },
  // It stands off the key and is not the accent, which is the colour of = itself.
  marked: { borderColor: colors.text },
}));
