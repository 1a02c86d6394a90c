/** Touch handling never sees a screen reader's activation or a keyboard's. These props do. */
import type { MouseEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';
import type { Translate } from '@/lib/translate';

type Ways = { name: string; onActivate: () => void; onEdit?: () => void };
type WebProps = Partial<Record<'onClick' | 'onContextMenu', (event: MouseEvent) => void>>;

function inBrowser({ onActivate, onEdit }: Ways): WebProps {
  return {
    onClick(event) {
      // A click that a finger or a mouse made has a count, and has been handled as a touch.
      if (event.detail === 0) onActivate();
    },
    onContextMenu(event) {
      event.preventDefault();
      onEdit?.();
    },
  };
}

function onPhone({ onActivate, onEdit }: Ways, t: Translate): ViewProps {
  return {
    // VoiceOver's double tap arrives here, and TalkBack's as the `activate` action.
    onAccessibilityTap: onActivate,
    accessibilityActions: [
      { name: 'activate', label: t('key.press') },
      ...(onEdit ? [{ name: 'longpress', label: t('key.edit') }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? onActivate() : onEdit?.(),
  };
}

export function assistiveProps(ways: Ways, t: Translate): ViewProps {
  const handlers = Platform.OS === 'web' ? inBrowser(ways) : onPhone(ways, t);
  return { accessible: true, role: 'button', 'aria-label': ways.name, ...handlers };
}
