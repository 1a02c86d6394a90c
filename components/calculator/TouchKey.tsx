import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { assistiveProps } from '@/components/keypad/assistive-props';
import type { CapProps } from '@/components/keypad/KeyCap';
import { suppressClick } from '@/components/ui/suppress-click';
import { useApp } from '@/context/app';
import { useWording } from '@/context/wording';
import { capSize, cellAt, type Grid } from '@/lib/keypad/grid';
import type { PressTarget } from '@/lib/keypad/press-tracker';
import { MirrorTurn } from './MirrorTurn';

type Props = {
  position: number;
  grid: Grid;
  target: PressTarget;
  name: string;
  testID: string;
  children: (cap: CapProps) => ReactNode;
};

/** A key that is held for long still acts on release. The default gives up after half a second. */
const LONGEST_PRESS_MS = 600_000;

/**
 * A key's cell on the calculator. Each has a gesture of its own, because `Pressable` follows one
 * finger at a time and loses the second of two rolling thumbs.
 */
export function TouchKey({ position, grid, target, name, testID, children }: Props): ReactNode {
  const { presses } = useApp();
  const { t } = useWording();
  const [pressed, setPressed] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .withTestId(testID)
        .maxDuration(LONGEST_PRESS_MS)
        .onBegin(({ absoluteX: x, absoluteY: y, pointerType }) => {
          if (pointerType !== PointerType.KEY) setPressed(presses.down(target, { x, y }));
        })
        .onFinalize((_event, lifted) => {
          setPressed(false);
          if (lifted) presses.release(target);
          else presses.cancel(target);
        }),
    [presses, target, testID],
  );
  const cell = cellAt(position, grid);
  const assistive = assistiveProps(
    {
      name,
      onActivate: () => presses.activate(target),
      onEdit: target.onHold && (() => presses.hold(target)),
    },
    t,
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.cell, cell, { padding: grid.gap / 2 }]} onTouchEnd={suppressClick}>
        <MirrorTurn mirrored={grid.mirrored}>
          {children({ ...assistive, testID, pressed, size: capSize(cell, grid) })}
        </MirrorTurn>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
