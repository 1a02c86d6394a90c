import { Activity, memo, type ReactNode } from 'react';
import { KeyEditor } from '@/components/key-editor/KeyEditor';
import { RecentSheet } from '@/components/recent/RecentSheet';
import { Tape } from '@/components/tape/Tape';
import { useAppState } from '@/context/app';
import type { Overlay } from '@/lib/store/state';
import { PasteDialog } from './PasteDialog';

function EditedKey({ slot }: { slot: number }): ReactNode {
  const progKey = useAppState((state) => state.progKeys[slot]);
  // A key that looked empty can turn out, once storage answers, to hold something.
  return progKey && <KeyEditor key={`${slot}-${progKey.type}`} original={progKey} />;
}

const OverlayContent = memo(function OverlayContent(overlay: Overlay): ReactNode {
  switch (overlay.kind) {
    case 'keyEditor':
      return <EditedKey slot={overlay.slot} />;
    case 'recentResults':
      return <RecentSheet />;
    case 'tape':
      return <Tape editedStep={overlay.editedStep} scrollOffset={overlay.scrollOffset} />;
    case 'pasteDialog':
      return <PasteDialog decimal={overlay.asDecimal} thousands={overlay.asThousands} />;
  }
});

/** The sheet or dialog that is open over the calculator, or is about to be. */
export function CalculatorOverlay(): ReactNode {
  const overlay = useAppState((state) => state.overlay ?? state.preparedOverlay);
  const isOpen = useAppState((state) => state.overlay !== null);
  return (
    overlay && (
      <Activity mode={isOpen ? 'visible' : 'hidden'}>
        <OverlayContent {...overlay} />
      </Activity>
    )
  );
}
