import { memo, type ReactNode, useCallback, useState } from 'react';
import { type BlockProps, KeyBlock } from '@/components/keypad/KeyBlock';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { useApp, useAppState } from '@/context/app';
import { useWording } from '@/context/wording';
import type { KeyGrid } from '@/lib/keypad/grid';
import { progKeyName } from '@/lib/keypad/key-legends';
import type { ProgKey } from '@/lib/keypad/prog-keys';
import { Shake } from './Shake';
import { TouchKey } from './TouchKey';

const ProgrammableKey = memo(function ProgrammableKey({
  progKey,
  grid,
}: {
  progKey: ProgKey;
  grid: KeyGrid;
}): ReactNode {
  const { actions } = useApp();
  const { t, language } = useWording();
  const [emptyRecalls, setEmptyRecalls] = useState(0);
  const { slot } = progKey;
  const onTap = useCallback(
    () => actions.tapProgKey(slot, () => setEmptyRecalls((count) => count + 1)),
    [actions, slot],
  );
  const onHold = useCallback(() => actions.editProgKey(slot), [actions, slot]);
  const canShake = progKey.type === 'mem' && (progKey.memValue === null || emptyRecalls > 0);
  return (
    <TouchKey
      position={slot}
      grid={grid}
      onTap={onTap}
      onHold={onHold}
      name={progKeyName(progKey, language, t)}
      testID={`prog-${slot}`}
    >
      {(props) => {
        const cap = <ProgKeyCap {...props} progKey={progKey} />;
        return canShake ? <Shake count={emptyRecalls}>{cap}</Shake> : cap;
      }}
    </TouchKey>
  );
});

export function ProgKeys({ grid, scrolls }: BlockProps): ReactNode {
  const progKeys = useAppState((state) => state.progKeys);
  return (
    <KeyBlock grid={grid} scrolls={scrolls}>
      {progKeys.map((progKey) => (
        <ProgrammableKey key={progKey.slot} progKey={progKey} grid={grid} />
      ))}
    </KeyBlock>
  );
}
