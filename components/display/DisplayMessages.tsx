import type { ReactNode } from 'react';
import { useMessageText } from '@/components/ui/use-message-text';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { DisplayLayout } from '@/lib/layout/display-layout';
import { displayNotice } from '@/lib/store/state';
import { DisplaySnackbar } from './DisplaySnackbar';

type Props = { layout: DisplayLayout };

const MIN_DURATION_MS = 1500;
const READING_MS_PER_CHARACTER = 70;
const UNDO_DURATION_MS = 7000;

function ShortMessage({ layout }: Props): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const text = useMessageText() ?? '';
  const lostKey = useAppState(({ message }) =>
    message && 'previous' in message ? message.previous : undefined,
  );
  return (
    <DisplaySnackbar
      key={text}
      testID="message"
      layout={layout}
      text={text}
      action={
        lostKey && {
          label: t('display.undo'),
          testID: 'restore-key',
          onPress: () => actions.restoreProgKey(lostKey),
        }
      }
      duration={
        lostKey ? UNDO_DURATION_MS : MIN_DURATION_MS + text.length * READING_MS_PER_CHARACTER
      }
      onDismiss={actions.dismissMessage}
    />
  );
}

/** Short messages, which leave by themselves, and notices, which wait for their OK. */
export function DisplayMessages({ layout }: Props): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const notice = useAppState(displayNotice);
  if (!notice) return null;
  if (notice === 'message') return <ShortMessage layout={layout} />;
  return (
    <DisplaySnackbar
      key={notice}
      testID={notice === 'storageNotice' ? 'notice' : 'message'}
      layout={layout}
      text={t(`message.${notice}`)}
      action={{ label: t('message.ok'), testID: 'notice-ok' }}
      duration={Infinity}
      onDismiss={() => actions.dismissNotice(notice)}
    />
  );
}
