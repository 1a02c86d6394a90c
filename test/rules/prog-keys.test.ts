import * as fc from 'fast-check';
import { toAmount } from '@/lib/engine/arithmetic';
import { formatAmount } from '@/lib/engine/format';
import { draftFrom, validateDraft } from '@/lib/keypad/key-draft';
import { getKeyExample } from '@/lib/keypad/key-example';
import { labelLength } from '@/lib/keypad/key-label';
import { progKeyLegend } from '@/lib/keypad/key-legends';
import { emptyKey } from '@/lib/keypad/prog-keys';
import { fitNumber } from '@/lib/layout/fit-number';
import { textWidth } from '@/lib/layout/fit-text';
import { functionKey, memKey, numberKey, storedKeys } from '../stored-data';
import { english, plain, startWithStored, translationIn } from './support';

const edit = (original, changes, language = 'en') =>
  validateDraft({ ...draftFrom(original, language), ...changes }, original, language);
const filledMemory = { slot: 2, ...memKey('36') };

test('a Number key keeps its value as written, and shows it in the language', () => {
  const { key } = edit(emptyKey(0), { valueText: ' -24,90 € ', labelText: '  ' });
  expect(key).toEqual({ slot: 0, ...numberKey('-24.90') });
  expect(progKeyLegend(key, 'sk', 84)).toEqual({ name: null, number: '−24,90' });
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

test('a coloured Empty key is saved again as it is', () => {
  const key = { slot: 2, type: 'empty', colorIndex: 5 };
  expect(edit(key, {}).key).toEqual(key);
});

test.each([
  [numberKey('1.23', 'VAT'), '100 × VAT = 123'],
  [numberKey('23', 'VAT'), '100 × VAT = 2300'],
  [numberKey('9e99'), '100 × 9e99: Out of range'],
  [functionKey('percent'), '200 + 10% = 220'],
  [functionKey('div'), '8 ÷ 2 = 4'],
  [functionKey('sqrt'), '√9 = 3'],
  [functionKey('pi'), '2 × 3.14159265358979 ≈ 6.28318530718'],
  [memKey(), '12 × 3 =, then MEM enters 36'],
])('the example for %j is %s', (key, expected) => {
  expect(plain(getKeyExample(key, english).example)).toBe(expected);
});

test('an example follows the language', () => {
  expect(getKeyExample(numberKey('0.125'), translationIn('sk'))).toEqual({
    example: '100 × 0,125 = 12,5',
    explanation: 'Ťuknutie na tlačidlo vloží 0,125.',
  });
});

const onKey = (text, width) =>
  fitNumber({ text: formatAmount(toAmount(text)), amount: toAmount(text) }, width, 10, 'en');

test.each([
  ['461.895', '461.895'],
  ['15241578751425088890', '≈1.52416e19'],
  ['1234567.891', '≈1234567.9'],
  ['123456789012345', '≈1.23457e14'],
  ['1000000000000', '1e12'],
])('a key shows %s as %s', (text, expected) => {
  expect(plain(onKey(text, 76))).toBe(expected);
});

test('any number fits the narrowest key, and keeps its size', () => {
  fc.assert(
    fc.property(
      fc.integer().filter(Boolean),
      fc.integer({ min: -99, max: 89 }),
      (digits, exponent) => {
        const text = `${digits}e${exponent}`;
        const shown = onKey(text, 60);
        expect(textWidth(shown, 10)).toBeLessThanOrEqual(60);
        expect(Math.abs(Number(plain(shown).replace('≈', '')) / Number(text) - 1)).toBeLessThan(
          0.05,
        );
      },
    ),
  );
});
