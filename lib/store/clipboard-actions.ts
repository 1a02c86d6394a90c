/** Copy and paste. The clipboard is touched only here, and only when the user asks. */
import type { Device } from '@/lib/device/device';
import { type Amount, isInRange } from '@/lib/engine/arithmetic';
import { valueCommand } from '@/lib/engine/calculation';
import { ENTRY_DIGITS } from '@/lib/engine/format';
import { resultText } from '@/lib/engine/readout';
import { toPlainNumber } from '@/lib/numbers/localize';
import { type NumberError, parseLongNumber } from '@/lib/numbers/parse-number';
import type { Actions } from './actions';
import { type AppStore, isInputBlocked, type Message } from './state';

export type ClipboardActions = {
  openMenu: () => void;
  closeMenu: () => void;
  copy: () => Promise<void>;
  paste: () => Promise<void>;
  pasteText: (text: string) => void;
  pasteAmount: (amount: Amount) => void;
};

export function createClipboardActions(
  { getState, setState }: AppStore,
  actions: Actions,
  clipboard: Device['clipboard'],
): ClipboardActions {
  const isBlocked = (): boolean => isInputBlocked(getState());
  const say = (message: Message): void => setState({ message, clipboardMenuOpen: false });
  const refuse = (error: NumberError): void =>
    say(error === 'empty' ? { code: 'pasteEmpty' } : { code: 'pasteRefused', error });

  function pasteAmount(amount: Amount): void {
    const rounded = amount.toSignificantDigits(ENTRY_DIGITS);
    if (!isInRange(rounded)) return refuse('outOfRange');
    const isEntered = actions.send(valueCommand(rounded, 'given'));
    if (isEntered && !rounded.equals(amount)) say({ code: 'pasteRounded' });
  }

  function pasteText(text: string): void {
    if (isBlocked()) return;
    const reading = parseLongNumber(text, getState().settings.language);
    if (!reading.ok) return refuse(reading.error);
    const { amount, asThousands } = reading;
    if (asThousands) actions.openOverlay({ kind: 'pasteDialog', asDecimal: amount, asThousands });
    else pasteAmount(amount);
  }

  return {
    openMenu: () => setState({ clipboardMenuOpen: !isBlocked(), message: null }),
    closeMenu: () => setState({ clipboardMenuOpen: false }),
    async copy() {
      if (isBlocked()) return;
      const { calculation, settings } = getState();
      const text = toPlainNumber(resultText(calculation), settings.language);
      const copied = await clipboard.write(text).catch(() => false);
      say({ code: copied ? 'copied' : 'copyFailed' });
    },
    async paste() {
      if (isBlocked()) return;
      await clipboard.read().then(pasteText, () => say({ code: 'pasteFailed' }));
    },
    pasteText,
    pasteAmount,
  };
}
