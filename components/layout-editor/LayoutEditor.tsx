import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { KeyBlock } from '@/components/keypad/KeyBlock';
import { useCalculatorLayout } from '@/components/keypad/use-calculator-layout';
import { Button } from '@/components/ui/Button';
import { goBackTo } from '@/components/ui/navigation';
import { HEADER_HEIGHT, Screen } from '@/components/ui/Screen';
import { useSafeAreaSize } from '@/components/ui/use-safe-area-size';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { gridExtent } from '@/lib/keypad/grid';
import { type Placement, recolor, swapInto } from '@/lib/keypad/placements';
import { shrinkGrid } from '@/lib/layout/calculator-layout';
import { KeyColorSheet } from './KeyColorSheet';
import { LayoutHints } from './LayoutHints';
import { MovableKey } from './MovableKey';

const HINTS_HEIGHT = 156;

/** Works on a draft of the placements. Nothing is stored before Done. */
export function LayoutEditor(): ReactNode {
  const { actions, store } = useApp();
  const { t } = useTranslation();
  const { baseGrid, twoPanes } = useCalculatorLayout();
  const gridHeight =
    useSafeAreaSize().height - HEADER_HEIGHT - SPACE.lg - (twoPanes ? 0 : HINTS_HEIGHT);
  const grid = useMemo(() => shrinkGrid(baseGrid, gridHeight), [baseGrid, gridHeight]);
  const dropTarget = useSharedValue<number | null>(null);
  const [draft, setDraft] = useState(() => store.getState().basePlacements);
  const [coloring, setColoring] = useState<Placement | null>(null);
  const [swapping, setSwapping] = useState<BaseKeyId | null>(null);

  const swap = useCallback((keyId: BaseKeyId, position: number) => {
    setDraft((placements) => swapInto(placements, keyId, position));
    setSwapping(null);
  }, []);
  const onPress = useCallback(
    (tapped: Placement) => (swapping ? swap(swapping, tapped.position) : setColoring(tapped)),
    [swap, swapping],
  );

  function finish(): void {
    actions.savePlacements(draft);
    goBackTo('/settings');
  }

  const colorSheet = coloring && (
    <KeyColorSheet
      placement={coloring}
      onChange={(color) => {
        setDraft(recolor(draft, coloring.keyId, color));
        setColoring(null);
      }}
      onSwap={() => {
        setSwapping(coloring.keyId);
        setColoring(null);
      }}
      onDismiss={() => setColoring(null)}
    />
  );

  return (
    <Screen
      title={t('settings.rearrange')}
      headerLeft={
        <Button
          variant="plain"
          label={t('common.cancel')}
          testID="layout-cancel"
          onPress={() => goBackTo('/settings')}
        />
      }
      headerRight={
        <Button variant="filled" label={t('layout.done')} testID="layout-done" onPress={finish} />
      }
      overlay={colorSheet}
      maxWidth={twoPanes ? 2 * gridExtent(grid).width : undefined}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, twoPanes && styles.sideBySide]}
      >
        <View style={[styles.hints, twoPanes && styles.hintsPane]}>
          <LayoutHints swapping={swapping} />
        </View>
        <KeyBlock grid={grid}>
          {draft.map((placement) => (
            <MovableKey
              key={placement.keyId}
              placement={placement}
              grid={grid}
              dropTarget={dropTarget}
              marked={placement.keyId === swapping}
              onPress={onPress}
              onDrop={swap}
            />
          ))}
        </KeyBlock>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingBottom: SPACE.sm,
    overflow: 'hidden',
  },
  sideBySide: { flexDirection: 'row', paddingTop: SPACE.sm },
  hints: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  hintsPane: { flex: 1, paddingTop: SPACE.xs },
});
