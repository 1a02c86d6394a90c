import { SHAPE_IDS } from '@/constants/shape-drawings';
import { numberKey, storedResults, storedSettings, tilersKeys } from '../stored-data';

const LONGEST_NUMBER = '-0.00000000123456789012345';

/** Walks through every screen, sheet and dialog, and calls `inspect` with the name of each. */
export async function visitEveryScreen(phone, settings, inspect) {
  const progKeys = tilersKeys(settings.language);
  Object.assign(progKeys[2], numberKey(LONGEST_NUMBER, 'min'));
  await phone.open({
    progKeys,
    settings: storedSettings(settings),
    recentResults: storedResults(8),
    calcEntry: '?',
  });
  const visit = async (name, ...taps) => {
    await phone.tap(...taps);
    await inspect(name);
  };

  await phone.get('notice-ok').tap({ trial: true });
  await visit('notice');
  await visit('longest result', 'notice-ok', 'key-d1', 'key-mul', 'prog-2');
  await visit('error', 'key-div', 'key-d0', 'key-eq');
  await visit('undo', 'key-d7');
  await visit('number editor', 'prog-7', 'editor-save');
  await visit('function editor', 'type-function');
  await visit('MEM editor', 'type-mem', 'colour-8');
  await visit('recent results', 'editor-cancel', 'open-recent');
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
}
