import type { ReactNode } from 'react';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { DisplaySnackbar } from './DisplaySnackbar';

/** The storage notice, which waits for its OK, and short messages, which leave by themselves. */
export function DisplayMessages({ top }: { top: number }): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const hasNotice = useAppState((state) => state.storageNotice);
  const message = useAppState((state) => state.message);
  if (message) {
    const reason = message.code === 'pasteRefused' ? t(`number.${message.error}`) : '';
    const text = t(`message.${message.code}`, { reason });
    return (
      <DisplaySnackbar
        key={text}
        testID="message"
        top={top}
        text={text}
        onDismiss={actions.dismissMessage}
      />
    );
  }
  if (!hasNotice) return null;
  return (
    <DisplaySnackbar
      testID="notice"
      top={top}
      text={t('message.storageNotice')}
      actionLabel={t('message.ok')}
      onDismiss={actions.dismissStorageNotice}
    />
  );
}
