import { formatAmount } from '@/lib/engine/format';
import { resultText, subtotalOf } from '@/lib/engine/readout';
import { numberKey } from '../stored-data';
import { calculate, readCases, start } from './support';

test.each(readCases('keys'))('%s shows %s: %s', async (script, expected, _rule) => {
  expect((await start()).press(script)).toBe(expected);
});

test.each([
  ['SIGN', '-0'],
  ['SIGN SIGN', '0'],
  ['SIGN BACK', '0'],
  ['SIGN =', '0'],
  ['SIGN .5', '-0.5'],
  ['- 5 BACK', '-0'],
  ['- - 5', '-5'],
  ['- + 5 =', '5'],
  ['0 SIGN +', '0'],
  ['0 SIGN SQRT', '0'],
  ['12 SIGN 3', '-123'],
  ['* 5 =', '0'],
  ['6 * - =', '6'],
  ['PI 2', '2'],
  ['PI .', '0.'],
  ['2 + 2 = VAT =', '1.19'],
  ['200 + 10 % SIGN =', '180'],
  ['200 + 10 % SQRT SQR % =', '220'],
  ['200 - 10 %', '20'],
  ['200 + 10 % * BACK BACK 5 =', '205'],
  ['2 + 3 * + 10 % =', '5.5'],
  ['0.000000000001 +', '0.000000000001'],
  ['999999999999999 + 0.9 =', '1000000000000000'],
  ['999999999999999 + 2 =', '1e15'],
  ['123456789012345.', '123456789012345'],
])('%s shows %s', async (script, expected) => {
  expect((await start()).press(script)).toBe(expected);
});

test.each([
  ['', ''],
  ['100 * VAT', '100 × VAT'],
  ['100 * VAT =', '100 × VAT ='],
  ['100 * - VAT', '100 × −VAT'],
  ['100 * VAT SIGN SIGN', '100 × VAT'],
  ['2 / 3 =', '2 ÷ 3 ≈'],
  ['1 / 3 * 3 =', '1 ÷ 3 × 3 ='],
  ['5. + 2.50', '5 + 2.50'],
  ['6 + =', '6 ='],
  ['200 + 10 % + 5', '200 + 10% + 5'],
  ['12 + 8 + 23 %', '(12 + 8) + 23%'],
  ['12 + 8 + 23 % BACK', '12 + 8 +'],
  ['28.12 + 10 % * 24.9', '(28.12 + 10%) × 24.9'],
  ['1 + 2 + 3 % * 4 - 5 % =', '(((1 + 2) + 3%) × 4) − 5% ='],
  ['9 SQRT + 2 SQR * 50 %', '√9 + 2² × 50%'],
  ['- 9 SQR', '(−9)²'],
  ['65536 SQRT SQRT SQRT SQRT', '√4'],
  ['4 + 5 / 0 +', '4 + 5 ÷ 0'],
  ['1 + 9 SIGN SQRT', '1 + √(−9)'],
])('the expression line of "%s" is "%s"', async (script, expected) => {
  const app = await start();
  app.press(script);
  expect(app.expression()).toBe(expected);
});

test.each([
  ['12', null],
  ['12 +', null],
  ['12 + 3', '15'],
  ['12 + 3 *', '15'],
  ['12 + 3 * -', '15'],
  ['200 + 10 %', '220'],
  ['5 / 0', null],
  ['12 + 3 =', null],
])('the subtotal of %s is %s', (script, expected) => {
  const subtotal = subtotalOf(calculate(script));
  expect(subtotal && formatAmount(subtotal)).toBe(expected);
});

test('only whole digits are grouped', () => {
  expect(resultText(calculate('- 1234567.12345'))).toBe('−1\u00a0234\u00a0567.12345');
});

test('a sum overflows only once its last term is complete', () => {
  const huge = '1000000000000 SQR SQR SQR * 9000';
  expect(calculate(`${huge} + ${huge} * 0.1 =`).phase).toBe('finished');
  expect(calculate(`${huge} + ${huge} +`).error).toBe('overflow');
});

test('operand 1,001 is refused with a notice that lasts until C, and the thousand are kept', async () => {
  const app = await start();
  expect(app.press(`${'2 + '.repeat(1000)}75 VAT % =`)).toBe('2000');
  expect(app.press('+ 75 =')).toBe('2075');
  expect(app.state().limitNotice).toBe(true);
  app.press('C');
  expect(app.state().limitNotice).toBe(false);
});

test.each([
  ['5 + SQRT 9 =', 'needsNumber'],
  ['SQR', 'needsNumber'],
  ['5 * - %', 'needsNumber'],
  ['200 + 10 % SQRT', 'alreadyPercentage'],
  ['1.2.3', 'secondPoint'],
  ['1234567890123456', 'tooManyDigits'],
  ['123456789012345.', 'tooManyDigits'],
  ['007 + + VAT VAT = = C C BACK', undefined],
])('%s leaves the hint %s', async (script, code) => {
  const app = await start();
  app.press(script);
  expect(app.state().keyHint?.code).toBe(code);
});

test.each([
  ['12 + 345 HOLD 5 =', '17'],
  ['12 * - 345 HOLD 5 =', '60'],
  ['12 + HOLD 5', '125'],
  ['12 + 3 = HOLD 5 =', '47'],
])('holding ⌫ in %s gives %s', async (script, expected) => {
  expect((await start()).press(script)).toBe(expected);
});

test('a label gives way to its number while no such key holds that value', async () => {
  const app = await start();
  app.press('100 * VAT');
  app.actions.saveProgKey({ slot: 1, ...numberKey('1.23', 'VAT') });
  expect([app.press('='), app.expression()]).toEqual(['119', '100 × 1.19 =']);
  app.actions.saveProgKey({ slot: 5, ...numberKey('1.190', 'VAT') });
  expect(app.expression()).toBe('100 × VAT =');
});
