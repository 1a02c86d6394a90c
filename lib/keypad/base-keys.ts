/** The nineteen base keys and the command that each sends. */
import type { Command } from '@/lib/engine/calculation';

const digit = (value: number): Command => ({ type: 'digit', digit: String(value) });

/** Listed in the default order, row by row. */
export const BASE_KEY_COMMANDS = {
  clear: { type: 'clear' },
  back: { type: 'back' },
  sign: { type: 'sign' },
  div: { type: 'operator', operator: 'div' },
  d7: digit(7),
  d8: digit(8),
  d9: digit(9),
  mul: { type: 'operator', operator: 'mul' },
  d4: digit(4),
  d5: digit(5),
  d6: digit(6),
  sub: { type: 'operator', operator: 'sub' },
  d1: digit(1),
  d2: digit(2),
  d3: digit(3),
  add: { type: 'operator', operator: 'add' },
  d0: digit(0),
  dot: { type: 'point' },
  eq: { type: 'equals' },
} satisfies Record<string, Command>;

export type BaseKeyId = keyof typeof BASE_KEY_COMMANDS;
export const BASE_KEY_IDS = Object.keys(BASE_KEY_COMMANDS) as BaseKeyId[];

export function isDigitKey(keyId: BaseKeyId): keyId is Extract<BaseKeyId, `d${number}`> {
  return BASE_KEY_COMMANDS[keyId].type === 'digit';
}
