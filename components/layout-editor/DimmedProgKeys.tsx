import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { useAppState } from '@/context/app';
import { capSize, cellAt, gridExtent, type KeyGrid } from '@/lib/keypad/grid';

/** The eight programmable keys, shown only so that all the colours can be judged together. */
export function DimmedProgKeys({ grid }: { grid: KeyGrid }): ReactNode {
  const progKeys = useAppState((state) => state.progKeys);
  return (
    <View testID="dimmed-keys" aria-hidden aria-disabled style={[styles.block, gridExtent(grid)]}>
      {progKeys.map((progKey) => {
        const cell = cellAt(progKey.slot, grid);
        return (
          <View key={progKey.slot} style={[styles.cell, cell, { padding: grid.gap / 2 }]}>
            <ProgKeyCap progKey={progKey} size={capSize(cell, grid)} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignSelf: 'center', opacity: 0.55, pointerEvents: 'none' },
  cell: { position: 'absolute' },
});
