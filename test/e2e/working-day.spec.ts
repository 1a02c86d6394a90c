import { storedResults, tilersKeys } from '../stored-data';
import { expect, test } from './fixtures';

// Keys 1 to 7 are VAT 1.23, Tile 24.9, Hour 32, MEM, %, √x and x².
test.beforeEach(({ phone }) =>
  phone.open({ progKeys: tilersKeys(), recentResults: storedResults(100) }),
);

async function sendShape(phone, shapeId, lengths) {
  await phone.tap(`shape-${shapeId}`);
  await expect(phone.page.getByRole('textbox').first()).toBeFocused();
  await phone.page.keyboard.type(lengths.join('\n'));
  await phone.tap('form-send');
}

async function paste(phone, text) {
  await phone.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await phone.hold('result');
  await phone.tap('paste');
}

test('a tiler prices two floors with 10% waste', async ({ phone }) => {
  await sendShape(phone, 'rectangle', ['4.2', '3.6']);
  await phone.press('+');
  await sendShape(phone, 'rectangle', ['3,1', '2,8']);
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
  await sendShape(phone, 'rectangle', ['15.6', '2.6']);
  await phone.press('-');
  await sendShape(phone, 'rectangle', ['0.9', '2']);
  await phone.press('- 2 *');
  await sendShape(phone, 'square', ['1.2']);
  await expect(phone.get('subtotal')).toHaveText('= 35.88');
});

test('a builder works out twelve round posts and a rafter', async ({ phone }) => {
  await phone.press('12 *');
  await sendShape(phone, 'cylinder', ['0.15', '0.8']);
  await phone.press('=');
  await expect(phone.get('result')).toHaveText('0.678584013175');
  await sendShape(phone, 'right-triangle', ['4.2', '2.8']);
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
  const end = phone.get('expression').locator('> :last-child');
  await expect(end).toBeInViewport({ ratio: 0.95 });
  const { y } = await phone.centre('expression-more');
  await phone.touch('touchStart', { x: 80, y });
  await phone.slide({ x: 80, y }, { x: 330, y });
  await phone.page.waitForTimeout(200);
  await phone.touch('touchEnd');
  await expect(end).not.toBeInViewport();
  await phone.press('0');
  await expect(end).toBeInViewport({ ratio: 0.95 });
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
  await expect(phone.get('message')).toHaveText('Copied');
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
