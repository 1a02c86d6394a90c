import * as fc from 'fast-check';
import { resultInCents } from '@/lib/engine/readout';
import { keySequence } from './arbitraries';
import { calculate, start } from './support';

test.each([
  ['12 + 3 C', '4 =', '46'],
  ['12 + 3 C C', '=', '15'],
  ['10 + 20 + 30 + 4 C BACK = SQRT', '=', '64'],
  ['12 + 3 C 45 +', '=', '15'],
  ['12 + 3 C 4 PI BACK 5 HOLD 6 C', '=', '15'],
  ['7 C 8 C', '=', '8'],
  ['12 + 3 / 0 =', '.5 =', '18'],
  ['12 + 3 / 0 = C', '.5 =', '18'],
  ['12 + 3 / 0 + 7', 'BACK 3 =', '13'],
  ['12 + 36 / 0 = 12', 'BACK 12 =', '15'],
  ['12 + 3 / 0 = + BACK 7 C', 'BACK 3 =', '13'],
  ['1 - 10 = SQRT C', 'SIGN SQRT', '3'],
  ['15.12 + 8.68 ROOM', '=', '23.8'],
  ['15 + 8 VAT VAT +', '=', '23'],
  ['2 * ROOM 57', '=', '30.24'],
  ['2 * ROOM BACK', '=', '30.24'],
  ['2 * 345 HOLD', '=', '690'],
])('%s, Undo, %s shows %s', async (before, after, expected) => {
  const app = await start();
  app.press(`${before} UNDO`);
  expect(app.state().undo).toBeNull();
  expect(app.press(after)).toBe(expected);
});

test.each([
  'C',
  '- C',
  '12 + 3 = C',
  '12 + 3 = VAT',
  '12 + 34 BACK',
  '12 + 3 C 4 + 5',
  '12 + 3 C 4 =',
  '12 + 3 C 4 * PI',
])('%s offers no Undo', async (script) => {
  const app = await start();
  app.press(script);
  expect(app.state().undo).toBeNull();
});

test('Undo brings back exactly what was discarded', async () => {
  await fc.assert(
    fc.asyncProperty(
      keySequence,
      fc.constantFrom('C', 'HOLD', 'BACK', '7', 'ROOM', 'SQRT', 'SQRT C', 'SQRT 7'),
      async (keys, slip) => {
        const app = await start();
        app.press(`${keys.join(' ')} 1 * - PI`);
        const { calculation, recentResults, progKeys } = app.state();
        fc.pre(calculation.phase !== 'failed');
        app.press(slip);
        expect(app.state().calculation).not.toEqual(calculation);
        app.press('UNDO');
        expect(app.state()).toMatchObject({ calculation, recentResults, progKeys });
      },
    ),
  );
});

test.each([
  ['59.9 / 1.23 =', '48.70'],
  ['- 1.005 * 1 =', '-1.01'],
  ['0.0101 =', '0.01'],
  ['0.0099 =', null],
  ['48.25 =', null],
  ['1 / 3 * 3 =', null],
  ['12345678901.234 =', null],
  ['59.9 / 1.23', null],
])('after %s, Round offers %s', (script, expected) => {
  expect(resultInCents(calculate(script))).toBe(expected);
});

test('Round goes on in cents and fills MEM, and Undo puts the whole result back there', async () => {
  const app = await start();
  const memory = () => app.state().progKeys[0].memValue;
  app.press('59.9 / 1.23 =');
  const unrounded = memory();
  app.tape.roundTo('48.70');
  expect([app.result(), memory(), app.state().recentResults.length]).toEqual(['48.7', '48.7', 1]);
  expect([app.press('= UNDO'), memory()]).toEqual(['48.6991869919', unrounded]);
  app.tape.roundTo('48.70');
  expect(app.press('* 100 =')).toBe('4870');
});
