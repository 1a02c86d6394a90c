import { recallCommand } from '@/lib/keypad/prog-keys';
import { recentSummary } from '@/lib/recent/recent-summary';
import { numberKey, storedResults } from '../stored-data';
import { english, settle, start, startWithStored, translationIn } from './support';

const listed = (app) =>
  app
    .state()
    .recentResults.map(({ result, unfinished }) => (unfinished ? `unfinished ${result}` : result));
const summary = (app, translation = english) =>
  recentSummary(app.state().recentResults[0], app.state().progKeys, translation);

test.each([
  ['2 + 3 = 4 * 5 =', ['20', '5']],
  ['7 =', []],
  ['7 + =', []],
  ['VAT =', []],
  ['VAT SIGN =', []],
  ['2 + 3 = = =', ['5']],
  ['9 SQRT =', ['3']],
  ['1 / 0 =', []],
  ['100 * 2 = BACK BACK 3 =', ['300', '200']],
  ['12 * 35 = = BACK BACK 6 = BACK BACK 7 =', ['444', '432', '420']],
  ['2 + 3 = 7 = BACK + 1 =', ['8', '5']],
  ['2 + 3 = BACK BACK BACK BACK 4 + 4 =', ['8', '5']],
  ['2 + 3 + C', ['unfinished 5']],
  ['2 + C', []],
  ['2 + 3 / 0 = 7', ['unfinished null']],
  ['1 + 1 = 2 + 3 C UNDO', ['2']],
  ['1 + 1 C 2 + 3 C UNDO', ['unfinished 2']],
])('%s lists %j', async (script, expected) => {
  const app = await start();
  app.press(script);
  expect(listed(app)).toEqual(expected);
  expect(listed(await app.restart())).toEqual(expected);
});

test.each([
  ['59.9 / VAT =', '59.9 ÷ VAT ≈'],
  ['12 + 8 + 23 % =', '(12 + 8) + 23% ='],
  ['ROOM =', 'Rectangle, area 4.2 × 3.6 ='],
  ['ROOM SQR =', '15.12² ='],
  ['1 + 2 * 3 + 4 + 5 + 6 * 1.29 + 14 C', '6 lines: … + 5 + 6 × 1.29 + 14'],
  ['1 + 2 + 3 + 4 * 5 + 6 + 10 % * 2 =', '7 lines: ((… + 6) + 10%) × 2 ='],
])('%s is summed up as %s', async (script, expected) => {
  const app = await start();
  app.press(script);
  expect(summary(await app.restart())).toBe(expected);
});

test('a format 1 summary gets the brackets that it lacks', async () => {
  const recentResults = [{ expression: ['…', ' + 2) + 10%'], operands: 9, result: '17.6' }];
  expect(summary(await startWithStored({ recentResults }))).toBe('9 numbers: (… + 2) + 10% =');
});

test('a summary follows the language, and keeps a label only while its key holds that value', async () => {
  const app = await start();
  app.actions.saveProgKey({ slot: 1, ...numberKey('2.5', 'm.j.') });
  app.press('1.5 * VAT =');
  expect(summary(await app.restart(), translationIn('sk'))).toBe('1,5 × m.j. =');
  app.actions.saveProgKey({ slot: 1, ...numberKey('3', 'm.j.') });
  expect(summary(app, translationIn('sk'))).toBe('1,5 × 2,5 =');
});

test('a result comes back unrounded after a restart', async () => {
  const before = await start();
  before.press('100 / 3 =');
  const app = await before.restart();
  app.press('3 *');
  app.actions.send(recallCommand(app.state().recentResults[0].result));
  expect(app.press('=')).toBe('100');
});

test('reopening brings back all of a calculation, and keeps the one that it replaces', async () => {
  const yesterday = await start();
  yesterday.press('ROOM + 10 % * VAT');
  const { calculation } = yesterday.state();
  yesterday.press('= 4 + 5');
  const app = await yesterday.restart();
  app.tape.reopen(app.state().recentResults[0]);
  expect(app.state()).toMatchObject({ overlay: { kind: 'tape' } });
  expect(app.state().calculation).toEqual(calculation);
  expect(listed(app)).toEqual(['unfinished 9', '19.79208']);
  expect([app.press('UNDO ='), listed(app)]).toEqual(['9', ['9', '19.79208']]);
});

test('a line whose calculation is damaged says so, and keeps its result', async () => {
  const app = await startWithStored({
    recentResults: [{ ...storedResults(1)[0], calculation: '{"steps":[' }],
  });
  app.press('4 + 5');
  app.tape.reopen(app.state().recentResults[0]);
  expect(app.state().message).toEqual({ code: 'reopenFailed' });
  expect(app.state().recentResults).toEqual(storedResults(1));
  expect(app.press('=')).toBe('9');
});

test('the newest hundred are kept', async () => {
  const app = await start();
  for (let count = 1; count <= 105; count++) app.press(`${count} * 1 =`);
  const results = listed(app);
  expect([results.length, results[0], results[99]]).toEqual([100, '105', '6']);
});

test('the stored list stays under 256 kB, and its oldest lines give up their calculation first', async () => {
  const app = await start();
  app.actions.saveProgKey({ slot: 1, ...numberKey('2', '🧱🧱žľč') });
  app.press(`${'VAT + '.repeat(99)}VAT = ${'BACK = '.repeat(99)}`);
  await settle();
  const bytes = Buffer.byteLength(app.device.storage.texts.get('recentResults'));
  expect(bytes).toBeLessThan(256_000);
  expect(bytes).toBeGreaterThan(240_000);
  const kept = app.state().recentResults.map(({ calculation }) => (calculation ? 'c' : '-'));
  expect(kept.join('')).toMatch(/^c+-+$/);
  expect(listed(app)).toEqual(Array(100).fill('200'));
});
