import { expect, test } from './fixtures';

test.beforeEach(({ phone }) => phone.open());

async function program(phone, slot, ...options) {
  await phone.hold(`prog-${slot}`);
  await phone.tap(...options, 'editor-save');
}

test('1. a Number key applies VAT, and is still there after a restart', async ({ phone }) => {
  await phone.hold('prog-0');
  await phone.tap('type-number');
  await phone.fill({ 'editor-value': '1.19', 'editor-label': 'VAT' });
  await phone.tap('editor-save');
  await phone.press('100 * P1 =');
  await expect(phone.get('expression')).toHaveText('100 × VAT =');
  await expect(phone.get('result')).toHaveText('119');
  await phone.restart();
  await expect(phone.get('prog-0')).toContainText('VAT');
});

test('2. a MEM key recalls the last result', async ({ phone }) => {
  await program(phone, 1, 'type-mem');
  await phone.press('12 * 3 = C P2');
  await expect(phone.get('result')).toHaveText('36');
});

for (const [reducedMotion, shakes] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`3. an empty MEM key enters nothing and shakes (reduced motion: ${reducedMotion})`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await phone.restart();
    await program(phone, 1, 'type-mem');
    await phone.get('prog-1').evaluate((key) => {
      window.places = new Set([key.getBoundingClientRect().x]);
      new MutationObserver(() =>
        window.places.add(key.parentElement.getBoundingClientRect().x),
      ).observe(key.parentElement, { attributes: true });
    });
    await phone.press('5 P2');
    await page.waitForTimeout(600);
    await expect.poll(() => page.evaluate(() => window.places.size > 1)).toBe(shakes);
    await expect(phone.get('result')).toHaveText('5');
  });
}

test('4. 200 + 10% is 220', async ({ phone }) => {
  await program(phone, 0, 'type-function', 'op-percent');
  await phone.press('200 + 10 P1 =');
  await expect(phone.get('result')).toHaveText('220');
});

test('5. the root of −9 is invalid and leaves memory alone', async ({ phone }) => {
  await program(phone, 0, 'type-function', 'op-sqrt');
  await program(phone, 1, 'type-mem');
  await phone.press('7 = C - 9 P1 =');
  await expect(phone.get('result')).toHaveText('Invalid input');
  await expect(phone.get('prog-1')).toHaveText('MEM7');
});

test('6. a circle goes into the calculation unrounded', async ({ phone }) => {
  await phone.tap('shape-circle');
  await phone.fill({ 'dim-r': '2' });
  await phone.tap('quantity-area', 'form-send');
  await phone.press('* 2 =');
  await expect(phone.get('result')).toHaveText('25.1327412287');
});

test('7. an impossible triangle cannot be sent', async ({ phone }) => {
  await phone.tap('shape-triangle');
  await phone.fill({ 'dim-a': '1', 'dim-b': '2', 'dim-c': '10' });
  await phone.tap('quantity-perimeter');
  await expect(phone.get('dim-c-problem')).toContainText('inequality');
  await expect(phone.get('form-send')).toBeDisabled();
});

test('8. the surface of a cylinder', async ({ phone }) => {
  await phone.tap('shape-cylinder');
  await phone.fill({ 'dim-r': '1', 'dim-h': '2' });
  await phone.tap('quantity-surface');
  await expect(phone.get('form-result')).toHaveText('18.8495559215');
});

test('9. 7 dragged onto 9 stays swapped after a restart, and 8 stays put', async ({ phone }) => {
  const centres = (...digits) => Promise.all(digits.map((digit) => phone.centre(`key-d${digit}`)));
  const before = await centres(7, 8, 9);
  await phone.tap('open-settings', 'rearrange');
  await phone.drag('d7', 'd9');
  await phone.tap('layout-done');
  await phone.restart();
  expect(await centres(9, 8, 7)).toEqual(before);
});

test('10. left-handed mode moves the operators to the left, and back', async ({ phone }) => {
  const [one, plus] = [await phone.centre('key-d1'), await phone.centre('key-add')];
  for (const expected of [one, plus]) {
    await phone.tap('open-settings', 'left-handed', 'back');
    await expect(phone.get('key-add')).toBeVisible();
    expect((await phone.centre('key-add')).x).toBeCloseTo(expected.x, 0);
  }
});

test('11. Slovak has Slovak labels and a decimal comma, in mid-calculation too', async ({
  phone,
  page,
}) => {
  await phone.press('1.5');
  await phone.tap('open-settings', 'language-sk');
  await expect(page.getByRole('heading')).toHaveText('Nastavenia');
  await phone.tap('back');
  await phone.press('+ 1 =');
  await expect(phone.get('expression')).toHaveText('1,5 + 1 =');
  await expect(phone.get('result')).toHaveText('2,5');
});

test('12. colour 5 takes its dark variant in dark mode', async ({ phone }) => {
  await program(phone, 2, 'colour-5');
  await expect(phone.get('prog-2')).toHaveCSS('background-color', 'rgb(157, 237, 230)');
  await phone.tap('open-settings', 'theme-dark', 'back');
  await expect(phone.get('prog-2')).toHaveCSS('background-color', 'rgb(14, 99, 105)');
});
