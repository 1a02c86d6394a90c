import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { assistiveProps } from '@/components/keypad/assistive-props';
import type { CapProps } from '@/components/keypad/KeyCap';
import { useApp } from '@/context/app';
import { useWording } from '@/context/wording';
import { capSize, cellAt, type KeyGrid } from '@/lib/keypad/grid';
import type { PressTarget } from '@/lib/keypad/press-tracker';
import { KeyCell } from './KeyCell';
import { MirrorTurn } from './MirrorTurn';
import { createPressedLook } from './pressed-look';

type Props = {
  position: number;
  grid: KeyGrid;
  name: string;
  testID: string;
  /** These two must keep their identity: a press in progress is known by it. */
  onTap: () => void;
  onHold?: () => void;
  children: (cap: CapProps) => ReactNode;
};

/** A key of the calculator, in its place on the grid and wired for fingers and screen readers. */
export function TouchKey({
  position,
  grid,
  name,
  testID,
  onTap,
  onHold,
  children,
}: Props): ReactNode {
  const { presses } = useApp();
  const { t } = useWording();
  const [look] = useState(createPressedLook);
  const target = useMemo(
    (): PressTarget => ({
      onTap,
      onHold,
      showPressed: look.show,
    }),
    [onTap, onHold, look],
  );
  const cell = cellAt(position, grid);
  const assistive = assistiveProps(
    {
      name,
      onActivate: () => presses.activate(target),
      onEdit: onHold && (() => presses.hold(target)),
    },
    t,
  );
  const drawn = children({ ...assistive, testID, ref: look.attach, size: capSize(cell, grid) });

  // Most starts never change hands, and so do not pay for twenty-seven animated views.
  const [hand, setHand] = useState<boolean | 'changed'>(grid.mirrored);
  if (hand === !grid.mirrored) setHand('changed');

  return (
    <KeyCell target={target} testID={testID} style={[styles.cell, cell, { padding: grid.gap / 2 }]}>
      {hand === 'changed' ? <MirrorTurn mirrored={grid.mirrored}>{drawn}</MirrorTurn> : drawn}
    </KeyCell>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
