import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { KeyBlock } from '@/components/keypad/KeyBlock';
import { useCalculatorLayout } from '@/components/keypad/use-calculator-layout';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { goBackTo } from '@/components/ui/navigation';
import { HEADER_HEIGHT, Screen } from '@/components/ui/Screen';
import { useSafeAreaSize } from '@/components/ui/use-safe-area-size';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { gridExtent } from '@/lib/keypad/grid';
import { type Placement, recolor, swapInto } from '@/lib/keypad/placements';
import { getEditorGrids } from '@/lib/layout/calculator-layout';
import { DimmedProgKeys } from './DimmedProgKeys';
import { KeyColorSheet } from './KeyColorSheet';
import { LayoutHints } from './LayoutHints';
import { MovableKey } from './MovableKey';
import { useBackGuard } from './use-back-guard';

const HINTS_HEIGHT = 138;

const leave = (): void => goBackTo('/settings');

/** Works on a draft of the placements. Nothing is stored before Done. */
export function LayoutEditor(): ReactNode {
  const { actions, store } = useApp();
  const { t } = useTranslation();
  const layout = useCalculatorLayout();
  const { twoPanes } = layout;
  const height = useSafeAreaSize().height - HEADER_HEIGHT - 2 * SPACE.sm;
  const { progGrid, baseGrid: grid } = useMemo(
    () => getEditorGrids(layout, height, HINTS_HEIGHT),
    [layout, height],
  );
  const dropTarget = useSharedValue<number | null>(null);
  const [original] = useState(() => store.getState().basePlacements);
  const [draft, setDraft] = useState(original);
  const [coloring, setColoring] = useState<Placement | null>(null);
  const [swapping, setSwapping] = useState<BaseKeyId | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // An edge swipe is easy to make while dragging a key.
  useBackGuard(JSON.stringify(draft) !== JSON.stringify(original), () =>
    setIsConfirmingDiscard(true),
  );

  const swap = useCallback((keyId: BaseKeyId, position: number) => {
    setDraft((placements) => swapInto(placements, keyId, position));
    setSwapping(null);
  }, []);
  const onPress = useCallback(
    (tapped: Placement) => (swapping ? swap(swapping, tapped.position) : setColoring(tapped)),
    [swap, swapping],
  );

  function finish(): void {
    actions.savePlacements(original, draft);
    leave();
  }

  const discardDialog = isConfirmingDiscard && (
    <ConfirmDialog
      title={t('layout.discardTitle')}
      message={t('layout.discardMessage')}
      buttons={[{ label: t('layout.discard'), testID: 'confirm', onPress: leave }]}
      onDismiss={() => setIsConfirmingDiscard(false)}
    />
  );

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
        <Button variant="plain" label={t('common.cancel')} testID="layout-cancel" onPress={leave} />
      }
      headerRight={
        <Button variant="filled" label={t('common.done')} testID="layout-done" onPress={finish} />
      }
      overlay={discardDialog || colorSheet}
      maxWidth={twoPanes ? 2 * gridExtent(grid).width : undefined}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          twoPanes && (grid.mirrored ? styles.swappedPanes : styles.panes),
        ]}
      >
        <View style={twoPanes ? styles.pane : styles.top}>
          <LayoutHints swapping={swapping} onStopSwapping={() => setSwapping(null)} />
          <DimmedProgKeys grid={progGrid} />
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
  content: { flexGrow: 1, paddingVertical: SPACE.sm, overflow: 'hidden' },
  panes: { flexDirection: 'row' },
  swappedPanes: { flexDirection: 'row-reverse' },
  top: { flexGrow: 1 },
  pane: { flex: 1 },
});
