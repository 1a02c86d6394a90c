import * as fc from 'fast-check';
import { DEFAULT_PLACEMENTS } from '@/lib/keypad/placements';
import { recentSummary } from '@/lib/recent/recent-summary';
import { tapeAsText } from '@/lib/tape/tape-lines';
import formatOne from '../fixtures/format-1.json';
import formatTwo from '../fixtures/format-2.json';
import { english, settle, startWithStored } from './support';

const STORAGE_KEYS = Object.keys(formatOne);

async function afterDamage(damage) {
  const stored = structuredClone(formatOne);
  damage(stored);
  const app = await startWithStored(stored);
  expect(app.state().storageNotice).toBe(true);
  expect((await app.restart()).state().storageNotice).toBe(false);
  return Object.fromEntries(STORAGE_KEYS.map((key) => [key, app.device.storage.json(key)]));
}

test.each(STORAGE_KEYS)('corrupt %s shows the notice once and costs nothing else', async (key) => {
  const repaired = await afterDamage((stored) => (stored[key] = '{"cut off'));
  expect({ ...repaired, [key]: null }).toEqual({ ...formatOne, [key]: null });
});

test.each([
  ['colorIndex', 99, { colorIndex: 0 }],
  ['label', 'far too long', { label: null }],
  ['type', 'numbr', {}],
  ['slot', 'x', {}],
  ['slot', 3, {}],
  ['value', '0x10', { type: 'empty', value: null, label: null }],
  ['value', '1e100', { type: 'empty', value: null, label: null }],
])('a key whose %s is %j loses only that', async (field, bad, lost) => {
  const { progKeys } = await afterDamage((stored) => (stored.progKeys[0][field] = bad));
  expect(progKeys).toEqual([{ ...formatOne.progKeys[0], ...lost }, ...formatOne.progKeys.slice(1)]);
});

test('a missing record does not shift the other keys', async () => {
  const { progKeys } = await afterDamage((stored) => stored.progKeys.shift());
  expect([progKeys[0].type, progKeys.slice(1)]).toEqual(['empty', formatOne.progKeys.slice(1)]);
});

test.each([17, 1, 20, '4'])(
  'a position of %j puts all keys back, in their colours',
  async (position) => {
    const { basePlacements } = await afterDamage(
      (stored) => (stored.basePlacements[4].position = position),
    );
    expect(basePlacements).toEqual(
      formatOne.basePlacements.map((placement, index) => ({
        ...placement,
        position: DEFAULT_PLACEMENTS[index].position,
      })),
    );
  },
);

test('one bad setting leaves the others', async () => {
  const { settings } = await afterDamage((stored) => (stored.settings.theme = 'sepia'));
  expect(settings).toEqual({ ...formatOne.settings, theme: 'system' });
});

test('a recent result outlives its damaged expression, and the list a damaged result', async () => {
  const { recentResults } = await afterDamage((stored) => {
    stored.recentResults[0].expression = 5;
    stored.recentResults[1].result = 'NaN';
  });
  expect(recentResults).toEqual([
    { ...formatOne.recentResults[0], expression: ['…'] },
    formatOne.recentResults[2],
  ]);
});

test.each([
  ['a number that is none', ({ steps }) => (steps[2][1] = '0x10')],
  ['a lost operator', ({ steps }) => (steps[2][0] = null)],
  ['a division by zero', ({ steps }) => (steps[2] = ['div', '0'])],
  ['no number at all', ({ steps }) => steps.splice(0)],
])('a calculation with %s gives way to the entry, with the notice', async (_fault, damage) => {
  const stored = structuredClone(formatTwo);
  damage(stored.calculation);
  const app = await startWithStored(stored);
  expect([app.expression(), app.state().storageNotice]).toEqual(['1.50', true]);
  expect((await app.restart()).state().storageNotice).toBe(false);
});

test('any stored bytes give a usable app, and one start repairs them', async () => {
  const damagedText = (key) => {
    const good = JSON.stringify(formatTwo[key]);
    const values = [...good.matchAll(/:("[^"]*"|\w+)/g)];
    const spliced = fc
      .tuple(fc.nat(good.length), fc.nat(4), fc.string({ maxLength: 2 }))
      .map(([at, cut, put]) => good.slice(0, at) + put + good.slice(at + cut));
    const refilled = fc
      .tuple(fc.constantFrom(...values), fc.json())
      .map(
        ([match, put]) =>
          `${good.slice(0, match.index)}:${put}${good.slice(match.index + match[0].length)}`,
      );
    return fc.oneof(fc.string({ unit: 'binary' }), fc.json(), spliced, refilled);
  };
  await fc.assert(
    fc.asyncProperty(
      fc.record(Object.fromEntries(Object.keys(formatTwo).map((key) => [key, damagedText(key)]))),
      async (stored) => {
        const app = await startWithStored(stored);
        await settle();
        const { progKeys, basePlacements } = app.state();
        expect(progKeys.map(({ slot }) => slot)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
        expect(new Set(basePlacements.map(({ position }) => position)).size).toBe(19);
        expect((await app.restart()).state()).toMatchObject({
          storageNotice: false,
          progKeys,
          basePlacements,
        });
        for (const item of app.state().recentResults) {
          const tape = tapeAsText(app.state().calculation.steps, english);
          expect(app.expression() + tape + recentSummary(item, progKeys, english)).not.toMatch(
            /NaN|undefined|missing/,
          );
          app.tape.reopen(item);
        }
        progKeys.forEach(({ slot }) => app.actions.pressProgKey(slot));
        expect(app.press('C 6 * 7 =')).toBe('42');
      },
    ),
  );
});
