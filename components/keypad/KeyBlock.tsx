import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { gridExtent, type KeyGrid } from '@/lib/keypad/grid';
import { usePreventFling } from './use-prevent-fling';

export type BlockProps = { grid: KeyGrid; scrolls?: boolean };

/** The area that the cells of a grid are placed in. */
export function KeyBlock({ grid, scrolls, children }: PropsWithChildren<BlockProps>): ReactNode {
  const block = useRef<View>(null);
  usePreventFling(block, !scrolls);
  return (
    <View ref={block} style={[styles.block, gridExtent(grid)]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ block: { alignSelf: 'center' } });
