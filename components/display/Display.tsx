import { type ReactNode, useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { suppressClick } from '@/components/ui/suppress-click';
import { useApp, useAppState } from '@/context/app';
import { LONG_PRESS_MS } from '@/lib/keypad/press-tracker';
import type { Size } from '@/lib/layout/calculator-layout';
import { getDisplayLayout } from '@/lib/layout/display-layout';
import { DisplayButtons } from './DisplayButtons';
import { DisplayMessages } from './DisplayMessages';
import { Expression } from './Expression';
import { ResultLine } from './ResultLine';
import { SubtotalLine } from './SubtotalLine';

/** Each line has a fixed size and reads the calculation itself, so a key redraws only text. */
export function Display({ size, margin }: { size: Size; margin: number }): ReactNode {
  const { clipboard } = useApp();
  const setting = useAppState((state) => state.settings.displaySize);
  const isMenuOpen = useAppState((state) => state.clipboardMenuOpen);
  const layout = useMemo(() => getDisplayLayout(size, setting), [size, setting]);
  return (
    <GradientPanel style={[size, { margin }]}>
      <Pressable
        testID="display"
        accessible={false}
        tabIndex={-1}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={clipboard.openMenu}
        onPressIn={clipboard.closeMenu}
        onTouchEnd={isMenuOpen ? suppressClick : undefined}
        style={[styles.lines, { paddingBottom: layout.inset }]}
      >
        <Expression layout={layout} />
        <ResultLine layout={layout.result} />
        <SubtotalLine layout={layout} />
      </Pressable>
      <DisplayButtons layout={layout} />
      <DisplayMessages layout={layout} />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  lines: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    cursor: 'auto',
    userSelect: 'none',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
