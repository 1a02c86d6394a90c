import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type KeyGrid, gridExtent } from '@/lib/keypad/grid';

export type BlockProps = { grid: KeyGrid; scrolls?: boolean };

/** The area that the cells of a grid are placed in. */
export function KeyBlock({ grid, scrolls, children }: PropsWithChildren<BlockProps>): ReactNode {
  const block = useRef<View>(null);
  useEffect(() => {
    const element = block.current;
    if (Platform.OS !== 'web' || scrolls || !(element instanceof HTMLElement)) return undefined;
    // Chromium takes a quick slide for a fling though nothing scrolls, and spends the next tap on
    // stopping it.
    const preventFling = (event: Event): void => event.preventDefault();
    element.addEventListener('touchmove', preventFling, { passive: false });
    return () => element.removeEventListener('touchmove', preventFling);
  }, [scrolls]);
  return (
    <View ref={block} style={[styles.block, gridExtent(grid)]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ block: { alignSelf: 'center' } });
