/** Copy and paste. The clipboard is touched only here, and only when the user asks. */
import type { Device } from '@/lib/device/device';
import { type Amount, isInRange } from '@/lib/engine/arithmetic';
import { valueCommand } from '@/lib/engine/calculation';
import { ENTRY_DIGITS, formatAmount } from '@/lib/engine/format';
import { resultText } from '@/lib/engine/readout';
import { toPlainNumber } from '@/lib/numbers/localize';
import { type NumberRefusal, parseLongNumber } from '@/lib/numbers/parse-number';
import type { Actions } from './actions';
import { type AppStore, isInputBlocked, type Message } from './state';

export type ClipboardActions = {
  openMenu: () => void;
  closeMenu: () => void;
  /** Copies the number on the result line. */
  copy: () => Promise<void>;
  copyTotal: (total: Amount) => Promise<void>;
  copyLines: (text: string, count: number) => Promise<void>;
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
  const showMessage = (message: Message): void => setState({ message, clipboardMenuOpen: false });
  const refuse = (refusal: NumberRefusal): void =>
    showMessage(
      refusal.error === 'empty' ? { code: 'pasteEmpty' } : { code: 'pasteRefused', refusal },
    );

  async function write(text: string, confirmation: Message): Promise<void> {
    const isCopied = await clipboard.write(text).catch(() => false);
    showMessage(isCopied ? confirmation : { code: 'copyFailed' });
  }

  function copyNumber(shown: string): Promise<void> {
    const number = toPlainNumber(shown, getState().settings.language);
    return write(number, { code: 'copiedNumber', number });
  }

  function pasteAmount(amount: Amount): void {
    const rounded = amount.toSignificantDigits(ENTRY_DIGITS);
    if (!isInRange(rounded)) return refuse({ ok: false, error: 'outOfRange' });
    const isEntered = actions.send(valueCommand(rounded, 'given'));
    if (isEntered && !rounded.equals(amount)) showMessage({ code: 'pasteRounded' });
  }

  function pasteText(text: string): void {
    if (isBlocked()) return;
    const reading = parseLongNumber(text, getState().settings.language);
    if (!reading.ok) return refuse(reading);
    const { amount, asThousands } = reading;
    if (asThousands) actions.openOverlay({ kind: 'pasteDialog', asDecimal: amount, asThousands });
    else pasteAmount(amount);
  }

  async function paste(): Promise<void> {
    if (isBlocked()) return;
    const asked = getState();
    const text = await clipboard.read().catch(() => null);
    const { calculation, overlay } = getState();
    // The clipboard can answer late, and must not then replace what has been entered since.
    if (calculation !== asked.calculation || overlay !== asked.overlay)
      showMessage({ code: 'pasteLate' });
    else if (text === null) showMessage({ code: 'pasteFailed' });
    else pasteText(text);
  }

  return {
    openMenu: () => setState({ clipboardMenuOpen: !isBlocked(), message: null }),
    closeMenu: () => setState({ clipboardMenuOpen: false }),
    async copy() {
      if (!isBlocked()) await copyNumber(resultText(getState().calculation));
    },
    copyTotal: (total) => copyNumber(formatAmount(total)),
    copyLines: (text, count) => write(text, { code: 'copiedLines', count }),
    paste,
    pasteText,
    pasteAmount,
  };
}
