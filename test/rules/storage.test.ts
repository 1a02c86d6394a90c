import formatOne from '../fixtures/format-1.json';
import formatTwo from '../fixtures/format-2.json';
import { createRecordingDevice } from '../stand-ins/recording-device';
import { functionKey, memKey, numberKey, storedKeys, storedSettings } from '../stored-data';
import { settle, start, startWithStored } from './support';

test.each([
  [1, formatOne, '-12.50', '−12.50'],
  [2, formatTwo, '1.50', '((15.12 − 0.81 + 2 × √9) + 10%) × Dlažba + 33.3333333333 ÷ −DPH + 1.50'],
])(
  'format %i opens whole, and is written back the same',
  async (_format, stored, result, expression) => {
    const app = await startWithStored(stored);
    const state = app.state();
    expect(state.storageNotice).toBe(false);
    expect(stored.progKeys).toMatchObject(state.progKeys);
    expect(state).toMatchObject({
      basePlacements: stored.basePlacements,
      settings: stored.settings,
      recentResults: stored.recentResults,
    });
    expect([app.result(), app.expression()]).toEqual([result, expression]);

    app.device.storage.texts.clear();
    app.store.setState(structuredClone(state));
    await settle();
    for (const [key, json] of Object.entries(stored))
      expect(app.device.storage.json(key)).toEqual(json);
  },
);

test('the calculations in the recent results of format 2 reopen', async () => {
  const app = await startWithStored(formatTwo);
  const reopened = app
    .state()
    .recentResults.slice(0, 3)
    .map((item) => {
      app.tape.reopen(item);
      return app.expression();
    });
  expect(reopened).toEqual(['7 + 5 ÷ 0', '15.12', '100 × DPH +']);
});

test('a fresh install has eight Empty keys and no notice, and keeps its first language', async () => {
  const app = await start(createRecordingDevice({ language: 'sk' }));
  expect(app.state().progKeys.map(({ type }) => type)).toEqual(Array(8).fill('empty'));
  expect(app.state().storageNotice).toBe(false);
  app.device.language = jest.fn(() => 'en');
  expect((await app.restart()).state().settings).toEqual(storedSettings({ language: 'sk' }));
  expect(app.device.language).not.toHaveBeenCalled();
});

test('a change writes its own key, in the documented form, and no other', async () => {
  const app = await startWithStored({ settings: storedSettings() });
  const keys = [numberKey('1.19', 'VAT', 6), functionKey('pi'), memKey()];
  keys.forEach((key, slot) => app.actions.saveProgKey({ slot, ...key }));
  await settle();
  expect(app.device.storage.json('progKeys')).toEqual(storedKeys(...keys));
  expect(app.device.storage.attempts).toEqual(['progKeys']);
});

test.each([
  ['7 + 12.50', '12.50', '3', '12.503'],
  ['5.', '5.', '5', '5.5'],
  ['12 +', '12', '3', '3'],
  ['200 + 10 %', '20', '=', '20'],
  ['200 / 7 =', '28.5714285714', '* 7 - 200 =', '0'],
  ['PI', '3.14159265358979', 'BACK', '0'],
  ['1234567890123 + 1 =', '1234567890120', '- 1234567890123 =', '1'],
  ['999999999999999 SQR', '1e30', 'SQRT - 999999999999999 =', '0'],
  ['1 / 4000000000 =', '2.5e-10', '* 4000000000 =', '1'],
  ['5 / 0 =', '0', '+ 1 =', '1'],
  ['5 C', '0', '1', '1'],
])(
  'after "%s" the entry alone shows %s, and "%s" then gives %s',
  async (before, restored, after, expected) => {
    const first = await start();
    for (const key of before.split(' ')) {
      first.press(key);
      await settle();
    }
    first.device.storage.texts.delete('calculation');
    const app = await first.restart();
    expect([app.result(), app.state().storageNotice]).toEqual([restored, false]);
    expect(app.press(after)).toBe(expected);
  },
);

test.each([
  ['120 + 80 + 45', '+ 30 =', '275'],
  ['1200 + 23 %', '=', '1476'],
  ['6 * -', '4 =', '-24'],
  ['12 * 35 =', 'BACK BACK 6 =', '432'],
  ['12 + 3 / 0 =', '.5 =', '18'],
  ['12 + 3 C', '1 =', '1'],
])('"%s", a restart, "%s" gives %s', async (before, after, expected) => {
  const app = await start();
  app.press(before);
  expect((await app.restart()).press(after)).toBe(expected);
});

test('Reset keypad restores places and colours, and keeps all else', async () => {
  const app = await startWithStored(formatOne);
  app.actions.resetKeypad();
  const { basePlacements, settings } = (await app.restart()).state();
  expect(basePlacements).toEqual((await start()).state().basePlacements);
  expect(settings).toEqual(formatOne.settings);
  expect(app.device.storage.json('progKeys')).toEqual(
    formatOne.progKeys.map((key) => ({ ...key, colorIndex: 0 })),
  );
});
