/** Copy and paste. The clipboard is touched only here, and only when the user asks. */
import type { Device } from '@/lib/device/device';
import { type Amount, isInRange } from '@/lib/engine/arithmetic';
import { valueCommand } from '@/lib/engine/calculation';
import { ENTRY_DIGITS } from '@/lib/engine/numerals';
import { shownNumeral } from '@/lib/engine/readout';
import { portable } from '@/lib/numbers/localise';
import { type NumberProblem, readLongNumber } from '@/lib/numbers/read-number';
import type { Actions } from './actions';
import { type AppStore, isInputBlocked, type Message } from './state';

export type ClipboardActions = {
  offer: () => void;
  withdraw: () => void;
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
  const say = (message: Message): void => setState({ message, clipboardOffered: false });
  const refuse = (problem: NumberProblem): void =>
    say(problem === 'empty' ? { code: 'pasteEmpty' } : { code: 'pasteRefused', problem });

  function pasteAmount(amount: Amount): void {
    const rounded = amount.toSignificantDigits(ENTRY_DIGITS);
    if (!isInRange(rounded)) return refuse('outOfRange');
    actions.send(valueCommand(rounded, 'given'));
    const wasRefused = getState().message !== null;
    if (!wasRefused && !rounded.equals(amount)) say({ code: 'pasteRounded' });
  }

  function pasteText(text: string): void {
    if (isBlocked()) return;
    const reading = readLongNumber(text, getState().settings.language);
    if (!reading.ok) return refuse(reading.problem);
    const { amount, asThousands } = reading;
    if (asThousands) actions.openOverlay({ kind: 'pasteQuestion', asDecimal: amount, asThousands });
    else pasteAmount(amount);
  }

  return {
    offer: () => setState({ clipboardOffered: !isBlocked(), message: null }),
    withdraw: () => setState({ clipboardOffered: false }),
    async copy() {
      if (isBlocked()) return;
      const { calculation, settings } = getState();
      const text = portable(shownNumeral(calculation), settings.language);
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
