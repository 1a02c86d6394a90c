import { readFileSync } from 'node:fs';
import { advance } from '@/lib/engine/advance';
import { CLEARED } from '@/lib/engine/calculation';
import { writeExpression, writeLinks } from '@/lib/engine/expression';
import { resultText } from '@/lib/engine/readout';
import { BASE_KEY_COMMANDS } from '@/lib/keypad/base-keys';
import { operationCommand } from '@/lib/keypad/prog-keys';
import { localizePiece } from '@/lib/numbers/localize';
import { startApp } from '@/lib/store/start-app';
import { createTranslate } from '@/lib/translate';
import { keyTestIds } from '../key-script';
import { createRecordingDevice } from '../stand-ins/recording-device';
import { memKey, numberKey, storedKeys } from '../stored-data';

const FUNCTIONS = { '%': 'percent', SQRT: 'sqrt', SQR: 'square', PI: 'pi' };
const SLOTS = { MEM: 0, VAT: 1 };
const english = createTranslate('en');

export const settle = () => new Promise(setImmediate);
export const plain = (text) => text.replaceAll('\u00a0', '').replaceAll('−', '-');

export function readCases(name) {
  return readFileSync(`test/cases/${name}.tsv`, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}

function commandsFor(word) {
  if (word in FUNCTIONS) return [operationCommand(FUNCTIONS[word])];
  return keyTestIds(word).map((testId) => BASE_KEY_COMMANDS[testId.replace('key-', '')]);
}

/** The engine alone, from cleared. */
export function calculate(script) {
  return script.split(' ').flatMap(commandsFor).reduce(advance, CLEARED);
}

export function resultLine(calculation) {
  return calculation.phase === 'failed'
    ? english(`error.${calculation.error}`)
    : plain(resultText(calculation));
}

export function expressionLine(calculation) {
  const { brackets, settled, tail } = writeExpression(calculation);
  const pieces = ['('.repeat(brackets), ...(settled ? writeLinks(settled, 0) : []), ...tail];
  return pieces.map((piece) => localizePiece(piece, 'en')).join('');
}

/** The whole app without its screens. By default key 1 is MEM and key 2 is VAT, 1.19. */
export async function start(
  device = createRecordingDevice({
    stored: { progKeys: storedKeys(memKey(), numberKey('1.19', 'VAT')) },
  }),
) {
  const app = await startApp(device);
  const state = app.store.getState;
  return {
    ...app,
    device,
    state,
    result: () => resultLine(state().calculation),
    press(script) {
      for (const word of script.split(' ')) {
        if (word in SLOTS) app.actions.pressProgKey(SLOTS[word]);
        else commandsFor(word).forEach(app.actions.send);
      }
      return resultLine(state().calculation);
    },
    async restart() {
      await settle();
      return start(device);
    },
  };
}

export const startWithStored = (stored) => start(createRecordingDevice({ stored }));
