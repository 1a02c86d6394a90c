import { removeLine } from '@/lib/engine/edit';
import { splitLines } from '@/lib/engine/lines';
import { getTapeRows } from '@/lib/layout/tape-rows';
import { stepDraftFrom } from '@/lib/tape/step-draft';
import { tapeAsText } from '@/lib/tape/tape-lines';
import {
  calculate,
  editStep,
  english,
  expressionLine,
  plain,
  start,
  translationIn,
} from './support';

test.each([
  ['12.5 + 3 * 4.2 - 2', 3],
  ['2 * 3 / 4 +', 1],
  ['100 + 10 % * 2 / 3 + 4 * 5', 5],
  ['100 * 10 % * 2', 1],
])('%s has %i lines', (script, count) => {
  expect(splitLines(calculate(script).steps)).toHaveLength(count);
});

test.each([
  ['10 + 18.9 + 5', 1, { valueText: '1,89' }, '0 =', '61.89'],
  ['10 + 18.9 +', 1, { operator: 'sub' }, '1 =', '-7.9'],
  ['200 + 10 %', 1, { valueText: '20' }, '=', '240'],
  ['200 + 10 %', 1, { operator: 'mul' }, '=', '20'],
  ['200 * 10 %', 1, { operator: 'sub' }, '=', '180'],
  ['200 * 9 % SQRT', 1, { operator: 'add' }, '=', '218'],
  ['100 + 10 % * 2', 0, { valueText: '1 000' }, '=', '2200'],
  ['2 SQRT + 1', 0, { valueText: '5' }, '=', '6'],
  ['1 / 3 = C 6 + MEM', 1, { operator: 'mul' }, '- 2 =', '0'],
  ['10 + 5 / 0', 0, { valueText: '20' }, '.5 =', '30'],
])(
  'in %s, number %i changed by %j, then "%s", gives %s',
  async (script, index, change, rest, expected) => {
    const app = await start();
    app.press(script);
    app.tape.saveEdit(editStep(app.state().calculation, index, change).edit.calculation);
    expect(app.press(rest)).toBe(expected);
  },
);

test('unchanged text keeps a label, and a Save that changes nothing does nothing', async () => {
  const app = await start();
  app.press('119 * VAT =');
  const before = app.state();
  expect(stepDraftFrom(before.calculation.steps[1], 'sk')).toEqual({
    operator: 'mul',
    valueText: '1,19',
  });
  app.tape.saveEdit(editStep(before.calculation, 1, {}).edit.calculation);
  expect(app.state()).toEqual(before);
  app.tape.saveEdit(editStep(before.calculation, 1, { operator: 'div' }).edit.calculation);
  expect(app.expression()).toBe('119 ÷ VAT =');
});

test('a finished calculation is worked out again, and Undo puts the old result in MEM', async () => {
  const app = await start();
  app.press('10 + 20 =');
  app.tape.saveEdit(editStep(app.state().calculation, 1, { valueText: '2' }).edit.calculation);
  expect(app.state().recentResults.map(({ result }) => result)).toEqual(['12', '30']);
  expect([app.result(), app.state().progKeys[0].memValue]).toEqual(['12', '12']);
  expect([app.press('UNDO'), app.state().progKeys[0].memValue]).toEqual(['30', '30']);
});

test.each([
  ['10 / 2 + 1', 1, { valueText: '0' }, 'divZero'],
  ['10 / 2', 1, { valueText: '0' }, 'divZero'],
  ['10 + 0 + 1 =', 1, { operator: 'div' }, 'divZero'],
  ['10 * 2', 1, { valueText: '9e99' }, 'overflow'],
])('in %s, number %i changed by %j is refused as %s', (script, index, change, error) => {
  expect(editStep(calculate(script), index, change).edit).toEqual({ ok: false, error });
});

test.each([
  ['1 + 2 * 3 + 4', 2, '1 + 4'],
  ['1 + 2 + 3 *', 2, '1 + 2 ×'],
  ['1 * 9 + 2 * 3 =', 1, '2 × 3 ='],
  ['1 - 2 + 3', 0, '0 − 2 + 3'],
  ['100 + 10 % + 3', 0, '0 + 10% + 3'],
  ['100 + 10 % * 2 * 3', 2, '(100 + 10%) × 3'],
  ['2 * 3 =', 1, ''],
])('from %s, removing the line of number %i leaves "%s"', (script, index, expected) => {
  expect(expressionLine(removeLine(calculate(script), index).calculation)).toBe(expected);
});

test('all lines are copied in the language, and no row can be taken for a formula', async () => {
  const app = await start();
  app.press('- 2.5 + ROOM - 3 * 0.5 + 10 % * VAT + 1 / 3');
  const { steps } = app.state().calculation;
  expect(plain(tapeAsText(steps, translationIn('sk'))).split('\n')).toEqual([
    '1) -2,5',
    '2) + 15,12 (Obdĺžnik, obsah 4,2 × 3,6)',
    '3) - 3 × 0,5 = 1,5',
    '4) + 10% = 1,112',
    '5) × VAT (1,19) = 14,55608',
    '6) + 1 ÷ 3 ≈ 0,333333333333',
    'Súčet ≈ 14,8894133333',
  ]);
});

test('a line of a thousand factors wraps into short rows that hold every number once', () => {
  const { steps } = calculate(`${'1 * '.repeat(999)}7`);
  const rows = getTapeRows(steps, english, { width: 300, fontScale: 1 }).map(
    ({ content }) => content,
  );
  expect(rows.flatMap(({ start, end }) => steps.slice(start, end))).toEqual(steps);
  expect(Math.max(...rows.map(({ start, end }) => end - start))).toBe(4);
  expect(rows.map(({ amount }) => amount).filter(Boolean)).toEqual(['7']);
});

test.each([
  [1, '1 riadok'],
  [3, '3 riadky'],
  [22, '22 riadkov'],
])('Slovak counts %i as %s', (count, expected) => {
  expect(translationIn('sk').t('tape.lines', { count })).toBe(expected);
});
