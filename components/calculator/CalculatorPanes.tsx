import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Display } from '@/components/display/Display';
import { useCalculatorLayout } from '@/components/keypad/use-calculator-layout';
import { ShapeRow } from '@/components/shapes/ShapeRow';
import { Deferred } from '@/components/ui/Deferred';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { gridExtent } from '@/lib/keypad/grid';
import { BaseKeys } from './BaseKeys';
import { MirrorTurnProvider } from './MirrorTurn';
import { ProgKeys } from './ProgKeys';

function ScrollIfNeeded({ scrolls, children }: PropsWithChildren<{ scrolls: boolean }>): ReactNode {
  if (!scrolls) return children;
  return (
    <ScrollView persistentScrollbar contentContainerStyle={styles.scrolled}>
      {children}
    </ScrollView>
  );
}

/** Arranges the display, the shape row and the keys in one pane or two. */
export const CalculatorPanes = memo(function CalculatorPanes(): ReactNode {
  const { twoPanes, scrolls, display, shapeRowBleed, progGrid, baseGrid } = useCalculatorLayout();
  const { gap, mirrored } = baseGrid;
  return (
    <MirrorTurnProvider mirrored={mirrored}>
      <View style={[styles.panes, mirrored && styles.swapped]}>
        <View style={styles.pane}>
          <Display size={display} margin={gap / 2} />
          <ScrollIfNeeded scrolls={scrolls}>
            <View style={{ height: MIN_TOUCH_SIZE + gap }}>
              <Deferred>
                <ShapeRow width={gridExtent(progGrid).width} gap={gap} bleed={shapeRowBleed} />
              </Deferred>
            </View>
            <ProgKeys grid={progGrid} scrolls={scrolls} />
            {!twoPanes && <BaseKeys grid={baseGrid} scrolls={scrolls} />}
          </ScrollIfNeeded>
        </View>
        {twoPanes && (
          <View style={styles.pane}>
            <ScrollIfNeeded scrolls={scrolls}>
              <BaseKeys grid={baseGrid} scrolls={scrolls} />
            </ScrollIfNeeded>
          </View>
        )}
      </View>
    </MirrorTurnProvider>
  );
});

const styles = StyleSheet.create({
  // Without `touchAction`, a browser takes a thumb that drifts, or two at once, for a pan or a pinch.
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center', touchAction: 'none' },
  swapped: { flexDirection: 'row-reverse' },
  pane: { alignItems: 'center', justifyContent: 'center' },
  scrolled: { alignItems: 'center' },
});
