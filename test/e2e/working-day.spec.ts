import { storedResults, tilersKeys } from '../stored-data';
import { expect, test } from './fixtures';

// Keys 1 to 7 are VAT 1.23, Tile 24.9, Hour 32, MEM, %, √x and x².
test.beforeEach(({ phone }) =>
  phone.open({ progKeys: tilersKeys(), recentResults: storedResults(100) }),
);

async function paste(phone, text) {
  await phone.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await phone.hold('result');
  await phone.tap('paste');
}

test('a tiler prices two floors with 10% waste', async ({ phone }) => {
  await phone.sendShape('rectangle', ['4.2', '3.6']);
  await phone.press('+');
  await phone.sendShape('rectangle', ['3,1', '2,8']);
  await phone.press('+ 10 P5 * P2 =');
  await expect(phone.get('expression')).toHaveText('((15.12 + 8.68) + 10%) × Tile =');
  await expect(phone.get('result')).toHaveText('651.882');
});

test('a shopkeeper puts VAT on, takes it off and gives a discount', async ({ phone }) => {
  for (const [script, expected] of [
    ['1200 * P1 =', '1 476'],
    ['/ P1 =', '1 200'],
    ['- 15 P5 =', '1 020'],
  ]) {
    await phone.press(script);
    await expect(phone.get('result')).toHaveText(expected);
  }
});

test('a painter takes a door and two windows off a wall', async ({ phone }) => {
  await phone.sendShape('rectangle', ['15.6', '2.6']);
  await phone.press('-');
  await phone.sendShape('rectangle', ['0.9', '2']);
  await phone.press('- 2 *');
  await phone.sendShape('square', ['1.2']);
  await expect(phone.get('subtotal')).toHaveText('= 35.88');
});

test('a builder works out twelve round posts and a rafter', async ({ phone }) => {
  await phone.press('12 *');
  await phone.sendShape('cylinder', ['0.15', '0.8']);
  await phone.press('=');
  await expect(phone.get('result')).toHaveText('0.678584013175');
  await phone.sendShape('right-triangle', ['4.2', '2.8']);
  await phone.press('=');
  await phone.tap('open-recent');
  await expect(phone.get('recent-0')).toContainText('5.04777178565');
});

test('a recent result comes back unrounded after a restart', async ({ phone }) => {
  await phone.press('100 / 3 =');
  await phone.restart();
  await phone.press('3 *');
  await phone.tap('open-recent', 'recent-0');
  await phone.press('=');
  await expect(phone.get('result')).toHaveText('100');
});

test('the hundredth result can be reached, and Clear asks first', async ({ phone, page }) => {
  await phone.tap('open-recent');
  await phone.get('recent-1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(phone.get('recent-99')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await phone.tap('recent-clear', 'question-cancel');
  expect(await phone.stored('recentResults')).toHaveLength(100);
  await phone.tap('recent-clear', 'confirm');
  await expect(page.getByRole('dialog')).toContainText('will appear here');
});

test('thirty prices keep their end in view, move no key, and survive a stray C', async ({
  phone,
}) => {
  const before = await phone.get('key-d7').boundingBox();
  await phone.press(Array.from({ length: 30 }, (_, index) => `${index + 1}.9`).join(' + '));
  await expect(phone.get('expression')).toHaveText(/^…( \+ \d\d\.9)+ \+ 30\.9$/);
  await expect(phone.get('open-tape')).toHaveAccessibleName('30 lines');
  await phone.press('C');
  expect(await phone.get('key-d7').boundingBox()).toEqual(before);
  await phone.tap('undo');
  await phone.press('=');
  await expect(phone.get('result')).toHaveText('492');
});

test('a price is pasted, doubled and copied', async ({ phone, page }) => {
  await paste(phone, '1 234,50 €');
  await expect(phone.get('result')).toHaveText('1 234.5');
  await phone.press('* 2 =');
  await expect(phone.get('result')).toHaveText('2 469');
  await phone.hold('result');
  await phone.tap('copy');
  await expect(phone.get('message')).toHaveText('Copied 2469');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('2469');
  await expect(phone.get('message')).toBeHidden();
});

test('an unclear paste asks, and a megabyte is refused', async ({ phone }) => {
  await paste(phone, '1,234');
  await phone.tap('paste-thousands');
  await paste(phone, '9'.repeat(2 ** 20));
  await expect(phone.get('message')).toContainText('Too long');
  await expect(phone.get('result')).toHaveText('1 234');
});

test('a room’s ceiling takes four taps after its walls', async ({ phone }) => {
  await phone.tap('shape-rectangle', 'quantity-perimeter');
  await phone.fill({ 'dim-a': '4.2', 'dim-b': '3.6' });
  await phone.tap('form-send');
  await phone.press('* 2.6 +');
  await phone.tap('shape-rectangle', 'form-last', 'quantity-area', 'form-send');
  await expect(phone.get('subtotal')).toHaveText('= 55.68');
});

test('a five-room quote is interrupted, corrected, copied out and reopened at another price', async ({
  phone,
  page,
}) => {
  for (const room of ['4.2 3.6', '3.1 28', '2.45 1.85', '5 4', '1.2 0.9']) {
    await phone.sendShape('rectangle', room.split(' '));
    await phone.press('+');
    await phone.restart();
  }
  await phone.press('10 P5 * P2 =');
  await phone.tap('open-tape', 'tape-number-1', 'tape-dimensions');
  await phone.fill({ 'dim-b': '2.8' });
  await phone.tap('form-send', 'tape-copy-lines');
  await expect(phone.get('message')).toHaveText('Copied 7 lines');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /2\) \+ 8.68 \(Rectangle, area 3.1 × 2.8\)\n[^]*\nTotal = 1\s353.408375$/,
  );
  await phone.restart();
  await phone.tap('key-clear', 'open-recent', 'reopen-0', 'tape-number-6');
  await phone.fill({ 'tape-value': '30' });
  await phone.tap('tape-save', 'back', 'key-eq', 'round');
  await expect(phone.get('result')).toHaveText('1 630.61');
  await expect(phone.get('prog-3')).toHaveText('MEM1 630.61');
});

test('Copy and Paste go when another screen opens', async ({ phone }) => {
  await phone.press('12 + 3');
  await phone.hold('expression');
  await expect(phone.get('copy')).toBeVisible();
  await phone.tap('open-settings', 'back');
  await expect(phone.get('result')).toBeVisible();
  await expect(phone.get('copy')).toHaveCount(0);
});
