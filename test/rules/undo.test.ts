import { start } from './support';

test.each([
  ['12 + 3 C', '4 =', '46'],
  ['12 + 3 C C', '=', '15'],
  ['12 + 3 / 0 = C', '.5 =', '18'],
  ['12 + 3 / 0 + 7', 'BACK 3 =', '13'],
  ['12 + 3 / 0 = + BACK 7 C', 'BACK 3 =', '13'],
  ['1 - 10 = SQRT C', 'SIGN SQRT', '3'],
])('%s, Undo, %s shows %s', async (before, after, expected) => {
  const app = await start();
  app.press(before);
  app.actions.undo();
  expect(app.state().undoable).toBeNull();
  expect(app.press(after)).toBe(expected);
});

test.each(['C', '12 + 3 = C', '12 + 3 C 4', '12 + 3 C BACK', '1 / 0 =', '1 / 0 = 7 7'])(
  '%s offers no Undo',
  async (script) => {
    const app = await start();
    app.press(script);
    expect(app.state().undoable).toBeNull();
  },
);
