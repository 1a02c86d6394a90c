import { draftFrom, validateDraft } from '@/lib/keypad/key-draft';
import { labelLength } from '@/lib/keypad/key-label';
import { progKeyLegend } from '@/lib/keypad/key-legends';
import { emptyKey } from '@/lib/keypad/prog-keys';
import { functionKey, memKey, numberKey, storedKeys } from '../stored-data';
import { startWithStored } from './support';

const edit = (original, changes, language = 'en') =>
  validateDraft({ ...draftFrom(original, language), ...changes }, original, language);
const filledMemory = { slot: 2, ...memKey('36') };

test('a Number key keeps its value as written, and shows it in the language', () => {
  const { key } = edit(emptyKey(0), { valueText: ' -24,90 € ', labelText: '  ' });
  expect(key).toEqual({ slot: 0, ...numberKey('-24.90') });
  expect(progKeyLegend(key, 'sk')).toEqual({ title: '−24,90', detail: null });
});

test.each(['1.234', '1.5e15', '-0.000123456789012345'])(
  'a key holding %s is saved again unchanged',
  (value) => {
    const key = { slot: 0, ...numberKey(value, 'm.j.') };
    expect(edit(key, {}, 'sk').key).toEqual(key);
  },
);

test.each([
  ['dĺžka', 5],
  ['dĺžka'.normalize('NFD'), 5],
  ['  VAT ', 3],
  ['👷🏽‍♀️🇸🇰', 2],
])('the label %s is %i characters', (label, length) => {
  expect(labelLength(label)).toBe(length);
});

test('a bad value and a long label are both named', () => {
  expect(edit(emptyKey(0), { valueText: '19%', labelText: 'Plaster' })).toMatchObject({
    key: null,
    value: { error: 'percent' },
    isLabelTooLong: true,
  });
  expect(edit(emptyKey(0), {}).value.error).toBe('empty');
});

test('an Empty key can be given only a colour', () => {
  expect(edit(emptyKey(2), { colorIndex: 5 }).key).toEqual({
    slot: 2,
    type: 'empty',
    colorIndex: 5,
  });
});

test('a MEM key keeps its value when saved again, and loses it with its type', () => {
  expect(edit(filledMemory, { colorIndex: 3 }).key.memValue).toBe('36');
  const changed = edit(filledMemory, { type: 'function' }).key;
  expect(edit(changed, { type: 'mem' }).key.memValue).toBeNull();
});

test('= fills every MEM key, and a repeated = fills one made since', async () => {
  const app = await startWithStored({
    progKeys: storedKeys(memKey(), numberKey('2'), memKey('5')),
  });
  const memories = () =>
    app.state().progKeys.flatMap((key) => (key.type === 'mem' ? [key.memValue] : []));
  app.press('12 * 3 =');
  app.actions.saveProgKey({ slot: 7, ...memKey() });
  expect(memories()).toEqual(['36', '36', null]);
  app.press('=');
  expect(memories()).toEqual(['36', '36', '36']);
});

test.each([
  ['add', '3 =', '12'],
  ['sub', '3 =', '6'],
  ['mul', '3 =', '27'],
  ['div', '3 =', '3'],
  ['sqrt', '', '3'],
  ['square', '', '81'],
  ['percent', '', '0.09'],
  ['pi', '', '3.14159265358979'],
])('9, a Function key set to %s, then "%s" shows %s', async (op, rest, expected) => {
  const app = await startWithStored({ progKeys: storedKeys(functionKey(op)) });
  app.press('9');
  app.actions.pressProgKey(0);
  expect(app.press(rest)).toBe(expected);
});
