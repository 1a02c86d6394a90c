/** The eight programmable keys: what they can hold and what a tap on one sends. */
import { type ColorIndex, NEUTRAL } from '@/constants/key-colors';
import { type Amount, PI, toAmount } from '@/lib/engine/arithmetic';
import { BINARY_OPERATORS, type Command, valueCommand } from '@/lib/engine/calculation';
import { OPERATOR_SIGNS } from '@/lib/engine/expression';

export const KEY_TYPES = ['empty', 'number', 'function', 'mem'] as const;
export const OPERATIONS = [...BINARY_OPERATORS, 'sqrt', 'square', 'percent', 'pi'] as const;

export type KeyType = (typeof KEY_TYPES)[number];
export type Operation = (typeof OPERATIONS)[number];

export type KeyContent =
  | { type: 'empty' }
  | { type: 'number'; value: string; label: string | null }
  | { type: 'function'; op: Operation }
  | { type: 'mem'; memValue: string | null };
export type ProgKey = KeyContent & { slot: number; colorIndex: ColorIndex };

export const OPERATION_SIGNS: Record<Operation, string> = {
  ...OPERATOR_SIGNS,
  sqrt: '√x',
  square: 'x²',
  percent: '%',
  pi: 'π',
};

export function emptyKey(slot: number): ProgKey {
  return { slot, type: 'empty', colorIndex: NEUTRAL };
}

export const DEFAULT_PROG_KEYS: ProgKey[] = Array.from({ length: 8 }, (_, slot) => emptyKey(slot));

export function operationCommand(op: Operation): Command {
  switch (op) {
    case 'pi':
      return valueCommand(PI, 'given');
    case 'sqrt':
    case 'square':
    case 'percent':
      return { type: 'function', name: op };
    default:
      return { type: 'operator', operator: op };
  }
}

export function recallCommand(result: string): Command {
  return valueCommand(toAmount(result), 'recalled');
}

/** An Empty key and an empty MEM key have nothing to send. */
export function progKeyCommand(key: ProgKey): Command | null {
  switch (key.type) {
    case 'empty':
      return null;
    case 'number':
      return valueCommand(
        toAmount(key.value),
        'given',
        key.label === null ? undefined : { label: key.label },
      );
    case 'function':
      return operationCommand(key.op);
    case 'mem':
      return key.memValue === null ? null : recallCommand(key.memValue);
  }
}

/** Returns the same list when no key changes, so that nothing is drawn or stored again. */
export function fillMemories(keys: ProgKey[], result: Amount): ProgKey[] {
  const memValue = result.toString();
  if (!keys.some((key) => key.type === 'mem' && key.memValue !== memValue)) return keys;
  return keys.map((key) => (key.type === 'mem' ? { ...key, memValue } : key));
}
