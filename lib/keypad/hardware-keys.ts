/** What the keys of a hardware keyboard do, by the `key` of their event. */
import type { Command } from '@/lib/engine/calculation';
import { BASE_KEY_COMMANDS } from './base-keys';
import { operationCommand } from './prog-keys';

const HARDWARE_COMMANDS: [string[], Command][] = [
  [['.', ','], BASE_KEY_COMMANDS.dot],
  [['+'], BASE_KEY_COMMANDS.add],
  [['-', '−', '–'], BASE_KEY_COMMANDS.sub],
  [['*', 'x', 'X', '×'], BASE_KEY_COMMANDS.mul],
  [['/', ':', '÷'], BASE_KEY_COMMANDS.div],
  [['%'], operationCommand('percent')],
  [['=', 'Enter'], BASE_KEY_COMMANDS.eq],
  [['Backspace'], BASE_KEY_COMMANDS.back],
  [['Escape'], BASE_KEY_COMMANDS.clear],
];

export function hardwareCommand(key: string): Command | undefined {
  return /^\d$/.test(key)
    ? { type: 'digit', digit: key }
    : HARDWARE_COMMANDS.find(([keys]) => keys.includes(key))?.[1];
}

/** For a key that has no command. Dropped in silence, it would turn `2^3` into 23. */
export function hardwareHint(key: string): 'noBrackets' | 'unknownKey' | null {
  if (/^[()[\]{}]$/.test(key)) return 'noBrackets';
  return /^\S$/.test(key) ? 'unknownKey' : null;
}
