import { memo, type ReactNode } from 'react';
import { type BlockProps, KeyBlock } from '@/components/keypad/KeyBlock';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { useAppState } from '@/context/app';
import { EmptyMemKey } from './EmptyMemKey';
import { TouchKey } from './TouchKey';
import { type ProgKeyProps, useProgKey } from './use-prog-key';

const ProgrammableKey = memo(function ProgrammableKey({ progKey, grid }: ProgKeyProps): ReactNode {
  return (
    <TouchKey {...useProgKey({ progKey, grid })} grid={grid}>
      {(cap) => <ProgKeyCap {...cap} progKey={progKey} />}
    </TouchKey>
  );
});

export function ProgKeys({ grid, scrolls }: BlockProps): ReactNode {
  const progKeys = useAppState((state) => state.progKeys);
  return (
    <KeyBlock grid={grid} scrolls={scrolls}>
      {progKeys.map((progKey) => {
        const Key =
          progKey.type === 'mem' && progKey.memValue === null ? EmptyMemKey : ProgrammableKey;
        return <Key key={progKey.slot} progKey={progKey} grid={grid} />;
      })}
    </KeyBlock>
  );
}
