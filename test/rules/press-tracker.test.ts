import { createPressTracker, HOLD_MS } from '@/lib/keypad/press-tracker';

const HERE = { x: 100, y: 700 };
let log, presses, one, two, holdable;

beforeEach(() => {
  jest.useFakeTimers();
  log = [];
  const note = (what) => () => log.push(what);
  presses = createPressTracker({ keyDown: note('click'), keyHeld: note('buzz') });
  [one, two, holdable] = [
    { onTap: note(1) },
    { onTap: note(2) },
    { onTap: note('tap'), onHold: note('hold') },
  ];
});

test('a key clicks going down and acts on release', () => {
  presses.down(one, HERE);
  expect(log).toEqual(['click']);
  jest.advanceTimersByTime(5000);
  presses.release(one);
  expect(log).toEqual(['click', 1]);
});

test.each(['first', 'second'])(
  'rolled keys keep their order when the %s finger lifts first',
  (lifting) => {
    presses.down(one, HERE);
    presses.down(two, HERE);
    (lifting === 'first' ? [one, two] : [two, one]).forEach(presses.release);
    expect(log).toEqual(['click', 1, 'click', 2]);
  },
);

test('a cancelled key does not act, and does not cancel another', () => {
  presses.down(one, HERE);
  presses.cancel(one);
  presses.down(two, HERE);
  presses.cancel(one);
  presses.release(two);
  expect(log).toEqual(['click', 'click', 2]);
});

test('a hold never also taps, and a tap never also holds', () => {
  presses.down(holdable, HERE);
  jest.advanceTimersByTime(HOLD_MS);
  presses.release(holdable);
  presses.down(holdable, HERE);
  presses.down(one, HERE);
  jest.advanceTimersByTime(HOLD_MS);
  expect(log).toEqual(['click', 'buzz', 'hold', 'click', 'tap', 'click']);
});

test.each([
  ['at once in the same place is the rest of a double tap', 150, 3, []],
  ['at once elsewhere acts', 0, 40, ['click', 1]],
  ['later in the same place acts', 450, 0, ['click', 1]],
])('after a sheet closes, a touch %s', (_case, wait, distance, expected) => {
  presses.touchedAbove(HERE);
  jest.advanceTimersByTime(wait);
  presses.down(one, { ...HERE, x: HERE.x + distance });
  presses.release(one);
  expect(log).toEqual(expected);
});
