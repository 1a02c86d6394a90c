import { recallCommand } from '@/lib/keypad/prog-keys';
import { localizePiece } from '@/lib/numbers/localize';
import { settle, start } from './support';

test.each([
  ['2 + 3 = 4 * 5 =', ['20', '5']],
  ['7 =', []],
  ['7 + =', []],
  ['VAT =', []],
  ['2 + 3 = = =', ['5']],
  ['9 SQRT =', ['3']],
  ['1 / 0 =', []],
  ['12 * 35 = BACK BACK 6 =', ['432']],
  ['12 * 35 = BACK =', ['420']],
  ['12 * 35 = = BACK BACK 6 = BACK BACK 7 =', ['444']],
  ['2 + 3 = 7 = BACK + 1 =', ['8', '5']],
  ['2 + 3 = BACK C 4 + 4 =', ['8', '5']],
  ['2 + 3 = BACK BACK BACK BACK 4 + 4 =', ['8', '5']],
  ['9 SQRT = BACK 4 + 4 =', ['8', '3']],
  ['2 + 3 = BACK BACK 4 = * 2 =', ['12', '6']],
])('%s lists %j', async (script, expected) => {
  const app = await start();
  app.press(script);
  expect(app.state().recentResults.map(({ result }) => result)).toEqual(expected);
});

test('a result comes back unrounded after a restart', async () => {
  const before = await start();
  before.press('100 / 3 =');
  const app = await before.restart();
  app.press('3 *');
  app.actions.send(recallCommand(app.state().recentResults[0].result));
  expect(app.press('=')).toBe('100');
});

test('the newest hundred are kept', async () => {
  const app = await start();
  for (let count = 1; count <= 105; count++) app.press(`${count} * 1 =`);
  const results = app.state().recentResults.map(({ result }) => result);
  expect([results.length, results[0], results[99]]).toEqual([100, '105', '6']);
});

test('the line of a long calculation is stored small', async () => {
  const app = await start();
  app.press(`${'1234.56 + '.repeat(900)}=`);
  await settle();
  expect(app.device.storage.texts.get('recentResults').length).toBeLessThan(200);
  expect(app.state().recentResults[0]).toMatchObject({ operands: 900, result: '1111104' });
});

test('a line follows the language, but a label in it stays as written', async () => {
  const app = await start();
  app.actions.saveProgKey({ slot: 1, type: 'number', value: '2', label: 'm.j.', colorIndex: 0 });
  app.press('1.5 * VAT =');
  const [{ expression }] = (await app.restart()).state().recentResults;
  expect(expression.map((piece) => localizePiece(piece, 'sk')).join('')).toBe('1,5 × m.j.');
});
