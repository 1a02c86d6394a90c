import { readFileSync } from 'node:fs';
import { advance } from '@/lib/engine/advance';
import { toAmount } from '@/lib/engine/arithmetic';
import { CLEARED, valueCommand } from '@/lib/engine/calculation';
import { resultText } from '@/lib/engine/readout';
import { BASE_KEY_COMMANDS } from '@/lib/keypad/base-keys';
import { operationCommand } from '@/lib/keypad/prog-keys';
import { wrapExpression } from '@/lib/layout/wrap-expression';
import { startApp } from '@/lib/store/start-app';
import { localizePiece } from '@/lib/tape/pieces';
import { stepDraftFrom, validateStepDraft } from '@/lib/tape/step-draft';
import { createTranslate } from '@/lib/translate';
import { keyTestIds } from '../key-script';
import { createRecordingDevice } from '../stand-ins/recording-device';
import { memKey, numberKey, storedKeys } from '../stored-data';

const FUNCTIONS = { '%': 'percent', SQRT: 'sqrt', SQR: 'square', PI: 'pi' };
const SLOTS = { MEM: 0, VAT: 1 };
const ROOM = { shapeId: 'rectangle', quantityId: 'area', dimensions: { a: '4.2', b: '3.6' } };
const OTHER_COMMANDS = {
  HOLD: { type: 'deleteNumber' },
  ROOM: valueCommand(toAmount('15.12'), 'derived', ROOM),
};

export const translationIn = (language) => ({ language, t: createTranslate(language) });
export const english = translationIn('en');

export const settle = () => new Promise(setImmediate);
export const plain = (text) => text.replaceAll('\u00a0', '').replaceAll('−', '-');

export function readCases(name) {
  return readFileSync(`test/cases/${name}.tsv`, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}

function commandsFor(word) {
  if (word in OTHER_COMMANDS) return [OTHER_COMMANDS[word]];
  if (word in FUNCTIONS) return [operationCommand(FUNCTIONS[word])];
  return keyTestIds(word).map((testId) => BASE_KEY_COMMANDS[testId.replace('key-', '')]);
}

/** The engine alone, from cleared. */
export function calculate(script) {
  return script.split(' ').flatMap(commandsFor).reduce(advance, CLEARED);
}

export function resultLine(calculation) {
  return calculation.phase === 'failed'
    ? english.t(`error.${calculation.error}`)
    : plain(resultText(calculation));
}

export function expressionRows(calculation, keys, space) {
  return wrapExpression(calculation, keys, { fontSize: 20, indent: 0, ...space }).rows.map(
    (pieces) => pieces.map((piece) => localizePiece(piece, 'en')).join(''),
  );
}

export const expressionLine = (calculation, keys = []) =>
  expressionRows(calculation, keys, { width: 1e6, maxRows: 1 })[0];

/**
 * The whole app without its screens. By default key 1 is MEM and key 2 is VAT, 1.19. In a script,
 * HOLD holds ⌫, ROOM sends a rectangle of 4.2 by 3.6, and UNDO taps Undo.
 */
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
    expression: () => expressionLine(state().calculation, state().progKeys),
    press(script) {
      for (const word of script.split(' ')) {
        if (word in SLOTS) app.actions.pressProgKey(SLOTS[word]);
        else if (word === 'UNDO') app.tape.undo();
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

/** What the tape's editor makes of a change to one number's draft. */
export function editStep(calculation, index, change) {
  const step = calculation.steps[index];
  return validateStepDraft(
    { ...stepDraftFrom(step, 'en'), ...change },
    { calculation, index, step },
    'en',
  );
}
