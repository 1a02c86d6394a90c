import { SHAPE_IDS } from '@/constants/shape-drawings';
import formatTwo from '../fixtures/format-2.json';
import { numberKey, storedResults, storedSettings, tilersKeys } from '../stored-data';

const LONGEST_NUMBER = '-0.00000000123456789012345';

/** Walks through every screen, sheet and dialog, and calls `inspect` with the name of each. */
export async function visitEveryScreen(phone, settings, inspect) {
  const progKeys = tilersKeys(settings.language);
  Object.assign(progKeys[2], numberKey(LONGEST_NUMBER, 'min'));
  await phone.open({
    progKeys,
    settings: storedSettings(settings),
    recentResults: [...formatTwo.recentResults, ...storedResults(4)],
    calculation: formatTwo.calculation,
    calcEntry: '?',
  });
  const visit = async (name, ...taps) => {
    await phone.tap(...taps);
    await inspect(name);
  };

  await phone.get('notice-ok').tap({ trial: true });
  await visit('notice');
  await visit('long calculation', 'notice-ok');
  await visit('tape', 'open-tape', 'tape-copy-lines');
  await visit('tape number', 'tape-number-6');
  await visit('tape shape', 'tape-cancel', 'tape-number-1');
  await visit(
    'round and undo',
    'tape-cancel',
    'back',
    'key-eq',
    'open-tape',
    'tape-number-8',
    'tape-remove',
    'back',
  );
  await visit('longest result', 'key-d1', 'key-mul', 'prog-2');
  await visit('error', 'key-div', 'key-d0', 'key-eq');
  await visit('undo', 'key-d7');
  await visit('number editor', 'prog-7', 'editor-save');
  await visit('function editor', 'type-function');
  await visit('MEM editor', 'type-mem', 'colour-8');
  await phone.tap('editor-cancel');
  await phone.hold('prog-3');
  await visit('value chips', 'type-number', 'editor-use-memory');
  await visit('key cleared', 'editor-clear');
  await visit('recent results', 'restore-key', 'open-recent');
  await visit('clear question', 'recent-clear');
  await visit('no recent results', 'confirm');
  for (const shapeId of SHAPE_IDS) {
    await phone.tap('back', `shape-${shapeId}`);
    await phone.get('form-send').waitFor();
    for (const field of await phone.page.getByRole('textbox').all())
      await field.fill('0.0001234567');
    await visit(shapeId);
  }
  await visit('settings', 'back', 'open-settings');
  await visit('reset question', 'reset-keypad');
  await visit('layout editor', 'question-cancel', 'rearrange');
  await visit('key colour', 'place-eq');
  await visit('swap', 'swap-key');
}
