import * as fc from 'fast-check';
import { DEFAULT_PLACEMENTS, swapInto } from '@/lib/keypad/placements';
import formatOne from '../fixtures/format-1.json';
import { createRecordingDevice } from '../stand-ins/recording-device';
import { numberKey } from '../stored-data';
import { settle, start } from './support';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

const forever = () => new Promise(() => {});
const after = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms));

describe('after reads that throw', () => {
  let app, storage;

  beforeEach(async () => {
    const device = createRecordingDevice({ stored: formatOne });
    storage = device.storage;
    storage.failRead = () => true;
    app = await start(device);
  });

  const recover = () => (storage.failRead = () => false);

  test('the app runs on defaults with the notice, and writes nothing while they still throw', async () => {
    expect(app.state().storageNotice).toBe(true);
    app.actions.saveProgKey({ slot: 1, ...numberKey('7') });
    app.actions.changeSettings({ sound: false });
    expect(app.press('6 * VAT =')).toBe('42');
    await settle();
    expect(storage.attempts).toEqual([]);
  });

  test('keys saved meanwhile are laid over the stored ones, which come back', async () => {
    app.actions.saveProgKey({ slot: 1, ...numberKey('7') });
    await settle();
    recover();
    app.actions.saveProgKey({ slot: 7, ...numberKey('8') });
    await settle();
    const stored = storage.json('progKeys');
    expect([stored[1].value, stored[7].value]).toEqual(['7', '8']);
    expect([stored[0], ...stored.slice(2, 7)]).toEqual([
      formatOne.progKeys[0],
      ...formatOne.progKeys.slice(2, 7),
    ]);
    expect(app.state().progKeys[0].label).toBe('DPH');
  });

  test('a changed setting leaves the other stored settings', async () => {
    recover();
    app.actions.changeSettings({ displaySize: 'small' });
    await settle();
    expect(storage.json('settings')).toEqual({ ...formatOne.settings, displaySize: 'small' });
  });

  test('a swap joins the stored layout without doubling a position', async () => {
    recover();
    app.actions.savePlacements(DEFAULT_PLACEMENTS, swapInto(DEFAULT_PLACEMENTS, 'd7', 5));
    const { basePlacements, storageNotice } = (await app.restart()).state();
    const positionOf = (keyId) =>
      basePlacements.find((placement) => placement.keyId === keyId).position;
    expect([storageNotice, ...['d8', 'd7', 'd9'].map(positionOf)]).toEqual([false, 4, 5, 6]);
    expect(basePlacements.map(({ colorIndex }) => colorIndex)).toEqual(
      formatOne.basePlacements.map(({ colorIndex }) => colorIndex),
    );
  });

  test('a new result joins the stored ones, and the old entry does not come back over it', async () => {
    recover();
    app.press('6 * 7 = C');
    await settle();
    expect(storage.json('recentResults').slice(1)).toEqual(formatOne.recentResults);
    expect(app.result()).toBe('0');
    expect(storage.json('progKeys')[3].memValue).toBe('42');
  });

  test('the keys appear by themselves once a read works', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    recover();
    await jest.advanceTimersByTimeAsync(2000);
    expect(app.state()).toMatchObject({ unread: [], settings: formatOne.settings });
    expect([app.state().progKeys[0].label, app.result()]).toEqual(['DPH', '-12.50']);
  });

  test('Reset keypad, a cleared list and a setting put back to its default all hold', async () => {
    app.actions.resetKeypad();
    app.tape.clearRecentResults();
    for (const theme of ['light', 'system']) app.actions.changeSettings({ theme });
    await settle();
    recover();
    await jest.advanceTimersByTimeAsync(2000);
    expect(storage.json('basePlacements')).toEqual(DEFAULT_PLACEMENTS);
    expect(storage.json('progKeys')).toEqual(
      formatOne.progKeys.map((key) => ({ ...key, colorIndex: 0 })),
    );
    expect(storage.json('recentResults')).toEqual([]);
    expect(storage.json('settings')).toEqual({ ...formatOne.settings, theme: 'system' });
  });
});

test('one failed read is tried again at once, and needs no notice', async () => {
  const device = createRecordingDevice({ stored: formatOne });
  let failures = 1;
  device.storage.failRead = (key) => key === 'progKeys' && failures-- > 0;
  const { progKeys, storageNotice } = (await start(device)).state();
  expect([progKeys[0].label, storageNotice]).toEqual(['DPH', false]);
});

test('a stored calculation that is read after another was begun is kept, apart from it', async () => {
  const first = await start();
  first.press('120 + 80 +');
  await settle();
  first.device.storage.failRead = () => true;
  const app = await first.restart();
  app.press('7');
  await settle();
  app.device.storage.failRead = () => false;
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.expression()).toBe('7');
  expect(app.device.storage.json('recentResults')).toMatchObject([
    { unfinished: true, result: '200' },
  ]);
});

test.each([
  ['never answers', forever, async () => {}],
  ['always takes three seconds', after(3000), after(3000)],
])(
  'a read that %s holds the start up for two seconds, and loses nothing',
  async (_how, first, later) => {
    const device = createRecordingDevice({ stored: formatOne });
    device.storage.delayRead = first;
    const starting = start(device);
    await jest.advanceTimersByTimeAsync(2000);
    const app = await starting;
    expect(app.state().storageNotice).toBe(true);
    device.storage.delayRead = later;
    app.actions.saveProgKey({ slot: 7, ...numberKey('8') });
    await jest.advanceTimersByTimeAsync(10_000);
    const values = device.storage.json('progKeys').map(({ value }) => value);
    expect([values[0], values[7]]).toEqual(['1.23', '8']);
    expect(app.state().progKeys[7].value).toBe('8');
  },
);

test.each([
  ['never lands', forever, async () => {}],
  ['lands after a later one', after(9000), async () => {}],
  ['is as slow as all the others', after(3000), after(3000)],
])('when a write %s, the latest state still ends up stored', async (_how, first, later) => {
  const app = await start();
  const { storage } = app.device;
  for (const [delay, value] of [
    [first, '1'],
    [later, '2'],
  ]) {
    await settle();
    storage.delayWrite = delay;
    app.actions.saveProgKey({ slot: 7, ...numberKey(value) });
  }
  await jest.advanceTimersByTimeAsync(30_000);
  expect(storage.json('progKeys')[7].value).toBe('2');
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [1, { kind: 'typed', text: '5' }],
  [2, null],
])('a write that fails %i time(s) is tried twice in all', async (failures, expected) => {
  const app = await start();
  const { storage } = app.device;
  await settle();
  storage.attempts.length = 0;
  const attempts = () => storage.attempts.filter((key) => key === 'calcEntry').length;
  storage.failWrite = () => attempts() <= failures;
  expect(app.press('5')).toBe('5');
  await settle();
  expect([attempts(), storage.json('calcEntry')]).toEqual([2, expected]);
  app.press('6');
  await settle();
  expect(storage.json('calcEntry').text).toBe('56');
});

test('whichever writes fail or lag, an older state never lands over a newer one', async () => {
  const events = fc.array(fc.constantFrom('change', 'change', 'succeed', 'fail'), {
    minLength: 5,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(events, async (script) => {
      const app = await start();
      const { storage } = app.device;
      await settle();
      const inFlight = [];
      storage.delayWrite = () => new Promise((land) => inFlight.push(land));
      let [version, landed] = [0, 0];
      for (const event of [...script, 'change', 'succeed', 'succeed']) {
        storage.failWrite = () => event === 'fail';
        if (event === 'change')
          app.actions.saveProgKey({ slot: 7, ...numberKey(String(++version)) });
        else inFlight.pop()?.();
        await settle();
        const stored = Number(storage.json('progKeys')[7].value);
        expect(stored).toBeGreaterThanOrEqual(landed);
        expect(inFlight.length).toBeLessThanOrEqual(1);
        landed = stored;
      }
      expect(landed).toBe(version);
    }),
  );
});
