import { useLayoutEffect } from 'react';
import { useApp } from '@/context/app';
import { hardwareCommand, hardwareHint } from '@/lib/keypad/hardware-keys';

/** Lets a browser's keyboard drive the calculator while `enabled`. */
export function useHardwareKeyboard(enabled: boolean): void {
  const { actions, clipboard, presses } = useApp();
  useLayoutEffect(() => {
    if (!enabled) return undefined;
    // Enter belongs to a button only when Tab has just put the focus there. A clicked key keeps the
    // focus too, and Enter must then be = and not that key again.
    let isAimedAtButton = false;

    function onFocusIn({ target }: FocusEvent): void {
      isAimedAtButton = target instanceof Element && target.matches('button:focus-visible');
    }

    function onKeyDown(event: KeyboardEvent): void {
      const isShortcut =
        (event.ctrlKey || event.metaKey || event.altKey) && !event.getModifierState('AltGraph');
      if (isShortcut) return;
      const command = hardwareCommand(event.key);
      const code = command ? null : hardwareHint(event.key);
      if (code) actions.setKeyHint({ code, sign: event.key });
      if (!command || (event.key === 'Enter' && isAimedAtButton && !event.repeat)) return;
      event.preventDefault();
      event.stopPropagation();
      isAimedAtButton = false;
      if (!event.repeat || command.type === 'back')
        presses.activate({ onPress: () => actions.send(command) });
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('focusin', onFocusIn, options);
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('copy', () => void clipboard.copy(), options);
    window.addEventListener(
      'paste',
      (event) => clipboard.pasteText(event.clipboardData?.getData('text') ?? ''),
      options,
    );
    return () => listening.abort();
  }, [actions, clipboard, enabled, presses]);
}
