import * as fc from 'fast-check';
import { fraction, same } from './fraction';
import { start } from './support';

async function paste(app, text) {
  app.device.clipboardText = text;
  await app.clipboard.paste();
  return app.result();
}

test.each([
  ['en', '- 1234567.5', '-1234567.5'],
  ['sk', '- 1234567.5', '-1234567,5'],
  ['sk', '2 / 3 =', '0,666666666667'],
  ['en', '5.', '5'],
])('in %s, Copy of %s gives %s', async (language, script, expected) => {
  const app = await start();
  app.actions.changeSettings({ language });
  app.press(script);
  await app.clipboard.copy();
  expect([app.device.clipboardText, app.state().message]).toEqual([
    expected,
    { code: 'copiedNumber', number: expected },
  ]);
});

test('whatever Copy gives, Paste reads back as the same number', async () => {
  const key = fc.constantFrom(
    ...'0123456789.+-*/=%',
    'SIGN',
    'SQR',
    'PI',
    '1.234',
    '987654321987654',
    '0.00000000000123',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(key, { minLength: 1, maxLength: 25 }),
      fc.constantFrom('en', 'sk'),
      async (keys, language) => {
        const app = await start();
        app.actions.changeSettings({ language });
        const shown = app.press(keys.join(' '));
        fc.pre(app.state().calculation.phase !== 'failed');
        await app.clipboard.copy();
        app.press('C');
        await app.clipboard.paste();
        expect(app.state()).toMatchObject({ message: null, overlay: null });
        expect(same(fraction(app.result()), fraction(shown))).toBe(true);
      },
    ),
  );
});

test('a paste is the right operand of a pending operator', async () => {
  const app = await start();
  app.press('2 *');
  await paste(app, '1 234,50 €');
  expect(app.press('=')).toBe('2469');
});

test.each([
  ['words', 'hello', { code: 'pasteRefused', refusal: { error: 'notANumber' } }],
  ['nothing', '', { code: 'pasteEmpty' }],
  ['a megabyte', '1'.repeat(2 ** 20), { code: 'pasteRefused', refusal: { error: 'tooLong' } }],
  [
    'what rounds out of range',
    '9.9999999999999999e99',
    { code: 'pasteRefused', refusal: { error: 'outOfRange' } },
  ],
])('pasting %s gives a message and changes nothing', async (_what, text, message) => {
  const app = await start();
  app.press('12 + 3');
  const { calculation } = app.state();
  await paste(app, text);
  expect(app.state().message).toMatchObject(message);
  expect(app.state().calculation).toBe(calculation);
});

test('a long number is rounded to 15 digits, and says so', async () => {
  const app = await start();
  expect(await paste(app, '1234567890.123456')).toBe('1234567890.12346');
  expect(app.state().message.code).toBe('pasteRounded');
});

test('a mark that could be thousands asks first', async () => {
  const app = await start();
  expect(await paste(app, '1,234')).toBe('0');
  expect(app.state().overlay.kind).toBe('pasteDialog');
});

test('an error blocks paste, and the clipboard is not even read', async () => {
  const app = await start();
  app.press('1 / 0 =');
  expect(await paste(app, '5')).toBe('Cannot divide by zero');
  expect(app.device.counts.clipboardReads).toBe(0);
});

test('a clipboard that fails is reported', async () => {
  const app = await start();
  app.device.clipboard.read = app.device.clipboard.write = () =>
    Promise.reject(new Error('Denied'));
  await app.clipboard.paste();
  expect(app.state().message.code).toBe('pasteFailed');
  await app.clipboard.copy();
  expect(app.state().message.code).toBe('copyFailed');
});

test('a number just under 1e100 is copied as one that Paste reads', async () => {
  const app = await start();
  await paste(app, '9.99999999999999e99');
  app.press('=');
  await app.clipboard.copy();
  app.press('C');
  await app.clipboard.paste();
  expect(app.result()).toBe('9.99999999999e99');
});

test('a clipboard that answers late does not replace what was typed since', async () => {
  const app = await start();
  const pasting = paste(app, '99');
  app.press('12 + 3');
  await pasting;
  expect([app.expression(), app.state().message.code]).toEqual(['12 + 3', 'pasteLate']);
});
