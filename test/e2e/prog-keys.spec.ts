import { functionKey, memKey, storedKeys } from '../stored-data';
import { expect, test } from './fixtures';

test('the first start says what the keys are for', async ({ phone }) => {
  await phone.open();
  await expect(phone.get('subtotal')).toHaveText(/VAT, a price or %/);
  await phone.tap('prog-0');
  await expect(phone.get('editor-example')).toContainText('1.23 adds 23% VAT');
  await phone.fill({ 'editor-value': '1,23', 'editor-label': 'VAT' });
  await expect(phone.get('editor-example')).toContainText('100 × VAT = 123');
});

test('a long result is parked whole, clear of ±', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.open();
  await phone.press('100 / 1.19 = P1');
  await phone.tap('editor-use');
  const field = phone.get('editor-value');
  await expect(field).toHaveValue('84.0336134453782');
  const { hidden, textEnd } = await field.evaluate((input) => ({
    hidden: input.scrollWidth - input.clientWidth,
    textEnd: input.getBoundingClientRect().right - parseFloat(getComputedStyle(input).paddingRight),
  }));
  expect(hidden).toBe(0);
  expect(textEnd).toBeLessThanOrEqual((await phone.get('editor-sign').boundingBox()).x);
});

test('a coloured Empty key is outlined in its ink, unlike a + key of that colour', async ({
  phone,
}) => {
  await phone.open({ progKeys: storedKeys({ colorIndex: 6 }, functionKey('add', 6)) });
  await expect(phone.get('prog-0')).toHaveCSS('border', '2px dashed rgb(30, 58, 138)');
  await expect(phone.get('prog-1')).toHaveCSS('border-style', 'solid');
});

test('under reduced motion an empty MEM key says that it is empty', async ({ phone, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.open({ progKeys: storedKeys(memKey()) });
  await phone.press('P1');
  await expect(phone.get('subtotal')).toHaveText('Memory is empty');
});
