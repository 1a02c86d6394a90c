import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { refusalText } from '@/lib/numbers/number-messages';

/** The current short message, in the user's language. */
export function useMessageText(): string | null {
  const translation = useTranslation();
  const { t } = translation;
  const message = useAppState((state) => state.message);
  if (!message) return null;
  switch (message.code) {
    case 'pasteRefused':
      return t('message.pasteRefused', { reason: refusalText(message.refusal, translation) });
    case 'keyCleared':
    case 'keyChanged':
      return t(`message.${message.code}`, { number: message.previous.slot + 1 });
    default:
      return t(`message.${message.code}`, message);
  }
}
