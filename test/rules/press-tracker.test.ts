import { createPressTracker, LONG_PRESS_MS } from '@/lib/keypad/press-tracker';

let log, presses, one, two, holdable;

beforeEach(() => {
  jest.useFakeTimers();
  log = [];
  const note = (what) => () => log.push(what);
  presses = createPressTracker({ keyDown: note('click'), keyHeld: note('buzz') });
  [one, two, holdable] = [
    { onPress: note(1) },
    { onPress: note(2) },
    { onPress: note('tap'), onLongPress: note('hold') },
  ];
});

test('a key clicks going down and acts on release', () => {
  presses.down(one);
  expect(log).toEqual(['click']);
  jest.advanceTimersByTime(5000);
  presses.release(one);
  expect(log).toEqual(['click', 1]);
});

test.each(['first', 'second'])(
  'rolled keys keep their order when the %s finger lifts first',
  (lifting) => {
    presses.down(one);
    presses.down(two);
    (lifting === 'first' ? [one, two] : [two, one]).forEach(presses.release);
    expect(log).toEqual(['click', 1, 'click', 2]);
  },
);

test('a cancelled key does not act, and does not cancel another', () => {
  presses.down(one);
  presses.cancel(one);
  presses.down(two);
  presses.cancel(one);
  presses.release(two);
  expect(log).toEqual(['click', 'click', 2]);
});

test('a hold never also taps, and a tap never also holds', () => {
  presses.down(holdable);
  jest.advanceTimersByTime(LONG_PRESS_MS);
  presses.release(holdable);
  presses.down(holdable);
  presses.down(one);
  jest.advanceTimersByTime(LONG_PRESS_MS);
  expect(log).toEqual(['click', 'buzz', 'hold', 'click', 'tap', 'click']);
});
