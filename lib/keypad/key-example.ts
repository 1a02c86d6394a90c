/** What the Key Editor says a key will do. Its examples are worked by the engine itself. */
import { advance } from '@/lib/engine/advance';
import { toAmount } from '@/lib/engine/arithmetic';
import { type Calculation, CLEARED, type Command, valueCommand } from '@/lib/engine/calculation';
import { attemptedCalculation, writeEnding, writeSteps } from '@/lib/engine/expression';
import { localResultText } from '@/lib/numbers/localize';
import { piecesAsText, stepPieces } from '@/lib/tape/pieces';
import type { Translation } from '@/lib/translate';
import { BASE_KEY_COMMANDS } from './base-keys';
import { keyValueText } from './key-legends';
import { type Operation, type ProgKey, progKeyCommand } from './prog-keys';

type KeyExample = { example: string; explanation: string };

const { add, mul, eq } = BASE_KEY_COMMANDS;
const enter = (text: string): Command => valueCommand(toAmount(text), 'given');

/** The keys pressed before and after a Function key in its example. */
const AROUND_FUNCTION: Record<Operation, [Command[], Command[]]> = {
  add: [[enter('8')], [enter('2')]],
  sub: [[enter('8')], [enter('2')]],
  mul: [[enter('8')], [enter('2')]],
  div: [[enter('8')], [enter('2')]],
  sqrt: [[enter('9')], []],
  square: [[enter('3')], []],
  percent: [[enter('200'), add, enter('10')], []],
  pi: [[enter('2'), mul], []],
};

function work(
  commands: (Command | null)[],
  translation: Translation,
): { calculation: string; result: string } {
  const outcome = [...commands.filter((command) => command !== null), eq].reduce<Calculation>(
    advance,
    CLEARED,
  );
  const shown = attemptedCalculation(outcome);
  const pieces = [...writeSteps(shown, Infinity).flatMap(stepPieces), writeEnding(shown) || ':'];
  return {
    calculation: piecesAsText(pieces, translation.language),
    result: localResultText(outcome, translation),
  };
}

/** `key` is null for a Number key that has no valid value yet. */
export function getKeyExample(key: ProgKey | null, translation: Translation): KeyExample {
  const { t, language } = translation;
  if (!key) return { example: t('example.blankNumber'), explanation: t('explanation.blankNumber') };

  const pressedBetween = (before: Command[], after: Command[]): string => {
    const { calculation, result } = work([...before, progKeyCommand(key), ...after], translation);
    return `${calculation} ${result}`;
  };

  switch (key.type) {
    case 'empty':
      return { example: t('example.empty'), explanation: t('explanation.empty') };
    case 'number':
      return {
        example: pressedBetween([enter('100'), mul], []),
        explanation: t('explanation.number', { value: keyValueText(key.value, language) }),
      };
    case 'function':
      return {
        example: pressedBetween(...AROUND_FUNCTION[key.op]),
        explanation: t(`explanation.${key.op}`),
      };
    case 'mem':
      return {
        example: t('example.mem', work([enter('12'), mul, enter('3')], translation)),
        explanation: t('explanation.mem'),
      };
  }
}
