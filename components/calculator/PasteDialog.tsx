import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useApp } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { Amount } from '@/lib/engine/arithmetic';
import { formatLocalAmount } from '@/lib/numbers/localize';

/** Asks whether a pasted `1,234` is a little over one or over a thousand. */
export function PasteDialog(readings: { decimal: Amount; thousands: Amount }): ReactNode {
  const { actions, clipboard } = useApp();
  const { t, language } = useTranslation();
  const buttons = Object.entries(readings).map(([reading, amount]) => ({
    label: formatLocalAmount(amount, language),
    testID: `paste-${reading}`,
    onPress: () => clipboard.pasteAmount(amount),
  }));
  return (
    <ConfirmDialog
      title={t('pasteDialog.title')}
      message={t('pasteDialog.body')}
      buttons={buttons}
      onDismiss={actions.closeOverlay}
    />
  );
}
