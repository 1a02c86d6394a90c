/** What the keys of a hardware keyboard send, by the `key` of their event. */
import type { Command } from '@/lib/engine/calculation';
import { BASE_KEY_COMMANDS } from './base-keys';
import { operationCommand } from './prog-keys';

const HARDWARE_COMMANDS = new Map<string, Command>([
  ['.', BASE_KEY_COMMANDS.dot],
  [',', BASE_KEY_COMMANDS.dot],
  ['+', BASE_KEY_COMMANDS.add],
  ['-', BASE_KEY_COMMANDS.sub],
  ['*', BASE_KEY_COMMANDS.mul],
  ['/', BASE_KEY_COMMANDS.div],
  ['%', operationCommand('percent')],
  ['=', BASE_KEY_COMMANDS.eq],
  ['Enter', BASE_KEY_COMMANDS.eq],
  ['Backspace', BASE_KEY_COMMANDS.back],
  ['Escape', BASE_KEY_COMMANDS.clear],
]);

export function hardwareCommand(key: string): Command | undefined {
  return /^\d$/.test(key) ? { type: 'digit', digit: key } : HARDWARE_COMMANDS.get(key);
}
