import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { accessibilityProps } from '@/components/keypad/accessibility-props';
import type { CapProps } from '@/components/keypad/KeyCap';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { capSize, cellAt, type KeyGrid } from '@/lib/keypad/grid';
import type { PressTarget } from '@/lib/keypad/press-tracker';
import { KeyCell } from './KeyCell';
import { MirrorTurn } from './MirrorTurn';
import { createPressedStyle } from './pressed-style';

type Props = {
  position: number;
  grid: KeyGrid;
  accessibilityLabel: string;
  testID: string;
  /** The handlers must be stable, because the press tracker knows a key by them. */
  onPress: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
  /** What a screen reader calls the long press. */
  longPressLabel: string;
  children: (cap: CapProps) => ReactNode;
};

/** A key of the calculator, in its place on the grid and wired for fingers and screen readers. */
export function TouchKey({
  position,
  grid,
  accessibilityLabel,
  testID,
  onPress,
  onPressIn,
  onLongPress,
  longPressLabel,
  children,
}: Props): ReactNode {
  const { presses } = useApp();
  const { t } = useTranslation();
  const [pressedStyle] = useState(createPressedStyle);
  const target = useMemo(
    (): PressTarget => ({ onPress, onPressIn, onLongPress, showPressed: pressedStyle.show }),
    [onPress, onPressIn, onLongPress, pressedStyle],
  );
  // A key that moves or leaves the screen never hears its finger lift.
  useEffect(() => () => presses.cancel(target), [presses, target, grid]);
  const cell = cellAt(position, grid);
  const accessibility = accessibilityProps(accessibilityLabel, {
    press: { label: t('key.press'), run: () => presses.activate(target) },
    longPress: onLongPress && { label: longPressLabel, run: () => presses.hold(target) },
  });

  return (
    <KeyCell target={target} testID={testID} style={[styles.cell, cell, { padding: grid.gap / 2 }]}>
      <MirrorTurn>
        {children({
          ...accessibility,
          testID,
          ref: pressedStyle.attach,
          size: capSize(cell, grid),
        })}
      </MirrorTurn>
    </KeyCell>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
