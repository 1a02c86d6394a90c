import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { suppressClick } from '@/components/ui/suppress-click';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { LONG_PRESS_MS } from '@/lib/keypad/press-tracker';
import type { Size } from '@/lib/layout/calculator-layout';
import { getDisplayLayout, LINE_SPACING } from '@/lib/layout/display-layout';
import { DisplayButtons } from './DisplayButtons';
import { DisplayMessages } from './DisplayMessages';
import { ExpressionLine } from './ExpressionLine';
import { ResultLine } from './ResultLine';
import { SubtotalLine } from './SubtotalLine';

/** Each line has a fixed height and reads the calculation itself, so a key redraws only text. */
export function Display({ size, margin }: { size: Size; margin: number }): ReactNode {
  const { clipboard } = useApp();
  const setting = useAppState((state) => state.settings.displaySize);
  const { compact, inset, padding, lineWidth, expressionSize, resultSize, subtotalSize } =
    getDisplayLayout(size, setting);
  const isUnderPills = useAppState((state) => compact && state.clipboardMenuOpen);
  const buttonsEnd = inset + MIN_TOUCH_SIZE;
  const flank = compact ? buttonsEnd + SPACE.sm - padding : 0;
  return (
    <GradientPanel style={[size, { margin }]}>
      <Pressable
        testID="display"
        accessible={false}
        tabIndex={-1}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={clipboard.openMenu}
        onPressIn={clipboard.closeMenu}
        onTouchEnd={suppressClick}
        style={[styles.lines, { paddingHorizontal: padding, paddingVertical: inset }]}
      >
        <View
          style={[
            styles.line,
            compact && { height: MIN_TOUCH_SIZE, marginHorizontal: flank },
            isUnderPills && styles.invisible,
          ]}
        >
          <ExpressionLine width={lineWidth - 2 * flank} size={expressionSize} />
        </View>
        <View style={[styles.line, compact ? styles.rest : { height: resultSize * 1.15 }]}>
          <ResultLine width={lineWidth} size={resultSize} />
        </View>
        <View style={[styles.line, { height: subtotalSize * LINE_SPACING + SPACE.xs }]}>
          <SubtotalLine width={lineWidth} size={subtotalSize} />
        </View>
      </Pressable>
      <DisplayButtons inset={inset} />
      <DisplayMessages top={compact ? 0 : buttonsEnd - SPACE.xs} />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  lines: {
    flex: 1,
    justifyContent: 'flex-end',
    cursor: 'auto',
    userSelect: 'none',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  line: { justifyContent: 'center' },
  invisible: { opacity: 0 },
  rest: { flex: 1 },
});
