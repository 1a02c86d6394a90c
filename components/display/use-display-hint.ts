import { useEffect } from 'react';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { isCleared } from '@/lib/engine/calculation';
import { type AppState, isInputBlocked } from '@/lib/store/state';

const KEY_HINT_MS = 2000;

function standingHint(state: AppState): 'inError' | 'firstStart' | null {
  if (isInputBlocked(state)) return 'inError';
  // Keys that could not be read only look empty, and filling one would overwrite it.
  const hasNoKeys =
    state.progKeys.every(({ type }) => type === 'empty') && !state.unread.includes('progKeys');
  return hasNoKeys && isCleared(state.calculation) ? 'firstStart' : null;
}

/** The words that take the subtotal's place: why a key did nothing, or what to do next. */
export function useDisplayHint(): string | null {
  const { actions } = useApp();
  const { t } = useTranslation();
  const keyHint = useAppState((state) => state.keyHint);
  const standing = useAppState(standingHint);
  useEffect(() => {
    if (!keyHint) return undefined;
    const timer = setTimeout(() => actions.setKeyHint(null), KEY_HINT_MS);
    return () => clearTimeout(timer);
  }, [actions, keyHint]);

  const cause = keyHint && t(`hint.${keyHint.code}`, keyHint);
  useAnnouncement(cause);
  return cause ?? (standing && t(`hint.${standing}`));
}
