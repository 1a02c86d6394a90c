import type { ReactNode } from 'react';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { ActionChip } from './ActionChip';

/** Shows while there is something to undo. */
export function UndoChip({ height }: { height?: number }): ReactNode {
  const { tape } = useApp();
  const { t } = useTranslation();
  const canUndo = useAppState((state) => state.undo !== null);
  return (
    canUndo && (
      <ActionChip testID="undo" label={t('display.undo')} height={height} onPress={tape.undo} />
    )
  );
}
