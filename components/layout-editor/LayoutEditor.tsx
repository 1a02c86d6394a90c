import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { KeyBlock } from '@/components/keypad/KeyBlock';
import { useCalculatorLayout } from '@/components/keypad/use-calculator-layout';
import { leavePage } from '@/components/ui/leave-page';
import { HEADER_HEIGHT, PageFrame } from '@/components/ui/PageFrame';
import { TextButton } from '@/components/ui/TextButton';
import { useSafeSize } from '@/components/ui/use-safe-size';
import { GAP } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useWording } from '@/context/wording';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { gridExtent } from '@/lib/keypad/grid';
import { type Placement, recolour, swapInto } from '@/lib/keypad/placements';
import { shrinkGrid } from '@/lib/layout/calculator-layout';
import { KeyColourSheet } from './KeyColourSheet';
import { LayoutHints } from './LayoutHints';
import { MovableKey } from './MovableKey';

const HINTS_HEIGHT = 156;

/** Works on a draft of the placements. Nothing is stored before Done. */
export function LayoutEditor(): ReactNode {
  const { actions, store } = useApp();
  const { t } = useWording();
  const { baseGrid, twoPanes } = useCalculatorLayout();
  const gridHeight =
    useSafeSize().height - HEADER_HEIGHT - GAP.large - (twoPanes ? 0 : HINTS_HEIGHT);
  const grid = useMemo(() => shrinkGrid(baseGrid, gridHeight), [baseGrid, gridHeight]);
  const dropTarget = useSharedValue<number | null>(null);
  const [draft, setDraft] = useState(() => store.getState().basePlacements);
  const [colouring, setColouring] = useState<Placement | null>(null);
  const [swapping, setSwapping] = useState<BaseKeyId | null>(null);

  const swap = useCallback((keyId: BaseKeyId, position: number) => {
    setDraft((placements) => swapInto(placements, keyId, position));
    setSwapping(null);
  }, []);
  const onTap = useCallback(
    (tapped: Placement) => (swapping ? swap(swapping, tapped.position) : setColouring(tapped)),
    [swap, swapping],
  );

  function finish(): void {
    actions.savePlacements(draft);
    leavePage('/settings');
  }

  const colourSheet = colouring && (
    <KeyColourSheet
      placement={colouring}
      onChoose={(colour) => {
        setDraft(recolour(draft, colouring.keyId, colour));
        setColouring(null);
      }}
      onSwap={() => {
        setSwapping(colouring.keyId);
        setColouring(null);
      }}
      onDismiss={() => setColouring(null)}
    />
  );

  return (
    <PageFrame
      title={t('settings.rearrange')}
      leading={
        <TextButton
          look="plain"
          label={t('common.cancel')}
          testID="layout-cancel"
          onPress={() => leavePage('/settings')}
        />
      }
      trailing={
        <TextButton look="filled" label={t('layout.done')} testID="layout-done" onPress={finish} />
      }
      overlay={colourSheet}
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
              onTap={onTap}
              onDrop={swap}
            />
          ))}
        </KeyBlock>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingBottom: GAP.small,
    overflow: 'hidden',
  },
  sideBySide: { flexDirection: 'row', paddingTop: GAP.small },
  hints: { padding: GAP.large, paddingBottom: GAP.small },
  hintsPane: { flex: 1, paddingTop: GAP.tiny },
});
