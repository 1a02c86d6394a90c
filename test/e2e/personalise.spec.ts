import formatOne from '../fixtures/format-1.json';
import { expect, test } from './fixtures';

test('the system theme is followed live, by the window too', async ({ phone, page }) => {
  await phone.open();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(240, 244, 248)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 17, 32)');
  await expect(phone.get('key-d7')).toHaveCSS('background-color', 'rgb(26, 37, 64)');
});

test.describe('on a Slovak phone', () => {
  test.use({ locale: 'sk-SK' });
  test('the first start is in Slovak', async ({ phone }) => {
    await phone.open();
    await phone.press('1 / 0 =');
    await expect(phone.get('result')).toHaveText('Nulou nemožno deliť');
  });
});

test('a switch flips once, from its row, itself or the space bar', async ({ phone, page }) => {
  await phone.open({}, '/settings');
  const sound = page.getByRole('switch', { name: 'Sound' });
  await page.getByText('Sound').tap();
  await expect(sound).not.toBeChecked();
  await sound.click();
  await expect(sound).toBeChecked();
  await sound.press('Space');
  await expect(sound).not.toBeChecked();
  await phone.tap('back');
  await expect(phone.get('result')).toBeVisible();
});

test('keys turn over after a change of hand, and take presses while they do', async ({
  phone,
  page,
}) => {
  await phone.open();
  const { width } = await phone.get('key-d7').boundingBox();
  await phone.tap('open-settings', 'left-handed');
  await phone.get('key-d7').evaluate((key) => {
    window.widths = [];
    new MutationObserver(() => window.widths.push(key.getBoundingClientRect().width)).observe(
      key.parentElement,
      { attributes: true },
    );
  });
  await phone.tap('back');
  await phone.press('79');
  await expect(phone.get('result')).toHaveText('79');
  await expect.poll(() => page.evaluate(() => window.widths.at(-1))).toBeCloseTo(width, 0);
  expect(await page.evaluate(() => Math.min(...window.widths.filter(Boolean)))).toBeLessThan(
    width * 0.9,
  );
});

test('a left-handed drag lights its target and swaps with the wide key; a stray one changes nothing', async ({
  phone,
}) => {
  await phone.open({}, '/settings');
  await phone.tap('left-handed', 'rearrange');
  await phone.carry('d5', 'd6');
  await expect(phone.get('glow-d6')).toHaveCSS('opacity', '1');
  await phone.touch('touchCancel');
  await phone.drag('d8', { x: 195, y: 260 });
  await phone.drag('eq', 'd0');
  await phone.tap('layout-done');
  const positions = (await phone.stored('basePlacements')).map(({ position }) => position);
  expect(positions).toEqual([...Array(16).keys(), 19, 18, 16]);
});

test('a mouse drags and colours keys, and the browser’s Back asks before it reverts both', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.tap('open-settings', 'rearrange');
  const { x, y } = await phone.centre('place-d3');
  await phone.get('place-d7').hover();
  await page.mouse.down();
  await expect(phone.get('glow-d7')).toHaveCSS('opacity', '1');
  await page.mouse.move(x, y, { steps: 6 });
  await page.mouse.up();
  await phone.get('place-d7').click();
  await phone.get('colour-4').click();
  await expect(phone.get('place-d7')).toHaveAccessibleName('7, row 4, column 3, Green');
  await phone.back();
  await phone.tap('question-cancel');
  await expect(page).toHaveURL(/rearrange$/);
  await phone.back();
  await phone.tap('confirm');
  await expect(page).toHaveURL(/settings$/);
  await phone.tap('rearrange');
  await expect(phone.get('place-d7')).toHaveAccessibleName('7, row 2, column 1, Neutral');
});

test('Reset keypad asks first, and keeps what the keys hold', async ({ phone }) => {
  await phone.open(formatOne);
  await phone.tap('open-settings', 'reset-keypad', 'question-cancel');
  expect(await phone.stored('basePlacements')).toEqual(formatOne.basePlacements);
  await phone.tap('reset-keypad', 'confirm', 'back');
  await expect(phone.get('prog-3')).toHaveText('MEM≈33,3333333');
  await expect(phone.get('prog-3')).toHaveCSS('background-color', 'rgb(26, 37, 64)');
  expect((await phone.stored('basePlacements'))[4]).toEqual({
    keyId: 'd7',
    position: 4,
    colorIndex: 0,
  });
});

for (const path of ['/shape/hexagon', '/nowhere']) {
  test(`the address ${path} goes home`, async ({ phone }) => {
    await phone.open({}, path);
    await expect(phone.get('result')).toBeVisible();
  });
}

test('a press of 350 ms opens a key’s colours', async ({ phone }) => {
  await phone.open({}, '/rearrange');
  await phone.touchAt(await phone.centre('place-d5'), 350);
  await phone.tap('colour-4');
  await expect(phone.get('place-d5')).toHaveAccessibleName(/Green/);
});

test('sideways and left-handed, the Layout Editor has its keys on the left', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await phone.open(formatOne, '/rearrange');
  expect((await phone.centre('place-clear')).x).toBeLessThan(422);
  expect((await phone.centre('dimmed-keys')).x).toBeGreaterThan(422);
});

test('in Slovak the Layout Editor’s title is one line at 360, and backdrops are translated', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.open(formatOne, '/rearrange');
  expect((await page.getByRole('heading').boundingBox()).height).toBeLessThan(25);
  await expect(phone.get('place-dot')).toBeInViewport({ ratio: 1 });
  await phone.tap('layout-cancel', 'reset-keypad');
  await expect(phone.get('dialog-backdrop')).toHaveAccessibleName('Zavrieť');
});

test('the first key after sound is turned on clicks', async ({ phone, page }) => {
  await page.addInitScript(() => {
    window.clicks = 0;
    HTMLMediaElement.prototype.play = async () => void window.clicks++;
  });
  await phone.open(formatOne);
  await phone.tap('open-settings', 'sound', 'back', 'key-d5');
  await expect.poll(() => page.evaluate(() => window.clicks)).toBe(1);
});
