import type { ReactNode } from 'react';
import { QuestionDialog } from '@/components/ui/QuestionDialog';
import { useApp } from '@/context/app';
import { useWording } from '@/context/wording';
import type { Amount } from '@/lib/engine/arithmetic';
import { localNumeral } from '@/lib/numbers/localise';

/** Asks whether a pasted `1,234` is a little over one or over a thousand. */
export function PasteQuestion(readings: { decimal: Amount; thousands: Amount }): ReactNode {
  const { actions, clipboard } = useApp();
  const { t, language } = useWording();
  const answers = Object.entries(readings).map(([reading, amount]) => ({
    label: localNumeral(amount, language),
    testID: `paste-${reading}`,
    onChoose: () => clipboard.pasteAmount(amount),
  }));
  return (
    <QuestionDialog
      title={t('pasteQuestion.title')}
      body={t('pasteQuestion.body')}
      answers={answers}
      onClose={actions.closeOverlay}
    />
  );
}
