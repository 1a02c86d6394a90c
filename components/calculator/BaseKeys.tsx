import { memo, type ReactNode, useCallback } from 'react';
import { BaseKeyCap } from '@/components/keypad/BaseKeyCap';
import { type BlockProps, KeyBlock } from '@/components/keypad/KeyBlock';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { BASE_KEY_COMMANDS } from '@/lib/keypad/base-keys';
import type { KeyGrid } from '@/lib/keypad/grid';
import { baseKeyName } from '@/lib/keypad/key-legends';
import { inGridOrder, type Placement } from '@/lib/keypad/placements';
import { TouchKey } from './TouchKey';

const BaseKey = memo(function BaseKey({
  placement,
  grid,
}: {
  placement: Placement;
  grid: KeyGrid;
}): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const { keyId, position } = placement;
  const onPress = useCallback(() => actions.send(BASE_KEY_COMMANDS[keyId]), [actions, keyId]);
  const deleteNumber = useCallback(() => actions.send({ type: 'deleteNumber' }), [actions]);
  return (
    <TouchKey
      position={position}
      grid={grid}
      onPress={onPress}
      onLongPress={keyId === 'back' ? deleteNumber : undefined}
      longPressLabel={t('key.deleteNumber')}
      accessibilityLabel={baseKeyName(keyId, t)}
      testID={`key-${keyId}`}
    >
      {(cap) => <BaseKeyCap {...cap} placement={placement} />}
    </TouchKey>
  );
});

export function BaseKeys({ grid, scrolls }: BlockProps): ReactNode {
  const placements = useAppState((state) => state.basePlacements);
  return (
    <KeyBlock grid={grid} scrolls={scrolls}>
      {inGridOrder(placements).map((placement) => (
        <BaseKey key={placement.keyId} placement={placement} grid={grid} />
      ))}
    </KeyBlock>
  );
}
