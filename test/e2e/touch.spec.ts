import { tilersKeys } from '../stored-data';
import { expect, test } from './fixtures';

test.beforeEach(({ phone }) => phone.open({ progKeys: tilersKeys() }));

test('two rolling thumbs lose nothing and keep their order', async ({ phone }) => {
  let previous = null;
  for (const [id, digit] of [...'1900284'].entries()) {
    const { x, y } = await phone.centre(`key-d${digit}`);
    const finger = { id, x: x + (id % 2 ? 15 : -15), y };
    await phone.touch('touchStart', ...[previous, finger].filter(Boolean));
    if (previous) await phone.touch('touchEnd', previous);
    previous = finger;
  }
  await phone.touch('touchEnd');
  await expect(phone.get('result')).toHaveText('1 900 284');
});

test('a key looks pressed at touch-down, and acts on release though the thumb drifts', async ({
  phone,
}) => {
  const { x, y } = await phone.centre('key-d5');
  await phone.touch('touchStart', { x, y });
  await expect(phone.get('key-d5')).toHaveCSS('opacity', '0.6');
  await phone.slide({ x, y }, { x: x + 25, y: y + 25 });
  await expect(phone.get('result')).toHaveText('0');
  await phone.touch('touchEnd');
  await expect(phone.get('result')).toHaveText('5');
  await expect(phone.get('key-d5')).toHaveCSS('opacity', '1');
});

test('sliding off a key or a system gesture cancels it, and a slow press does not', async ({
  phone,
}) => {
  const five = await phone.centre('key-d5');
  await phone.touch('touchStart', five);
  await phone.slide(five, await phone.centre('key-d6'));
  await phone.touch('touchEnd');
  await phone.touch('touchStart', five);
  await phone.touch('touchCancel');
  await phone.hold('key-d7');
  await expect(phone.get('result')).toHaveText('7');
});

test('a touch between two keys goes to the nearer', async ({ phone }) => {
  const { x, y } = await phone.get('key-d5').boundingBox();
  await phone.touchAt({ x: x - 2, y: y - 2 });
  await expect(phone.get('result')).toHaveText('5');
});

test('a mouse, a bare click and the space bar each press once', async ({ phone }) => {
  await phone.get('key-d1').click();
  await phone.get('key-d2').evaluate((key) => key.click());
  await phone.get('key-d3').press('Space');
  await expect(phone.get('result')).toHaveText('123');
});

test('the editor opens by a hold, a tap on an Empty key or a right click, and a tap outside cancels', async ({
  phone,
}) => {
  const ways = [
    () => phone.hold('prog-0'),
    () => phone.press('P8'),
    () => phone.get('prog-1').click({ delay: 800 }),
    () => phone.get('prog-2').click({ button: 'right' }),
  ];
  for (const [index, openEditor] of ways.entries()) {
    await openEditor();
    await phone.fill({ 'editor-value': '5' });
    await phone.touchAt({ x: 100 + 50 * index, y: 120 });
    await expect(phone.get('editor-value')).toBeHidden();
  }
  await expect(phone.get('result')).toHaveText('0');
  expect(await phone.stored('progKeys')).toEqual(tilersKeys());
});

test('holding ⌫ deletes one number, though the browser also asks for its context menu', async ({
  phone,
}) => {
  await phone.press('12 + 345');
  await phone.hold('key-back');
  await phone
    .get('key-back')
    .evaluate((key) =>
      key.dispatchEvent(new PointerEvent('contextmenu', { bubbles: true, pointerType: 'touch' })),
    );
  await expect(phone.get('expression')).toHaveText('12 +');
});

test('a rotation cancels the key that is down', async ({ phone, page }) => {
  await phone.press('100 +');
  await phone.touch('touchStart', await phone.centre('key-d7'));
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(phone.get('key-d7')).toBeInViewport();
  await phone.touch('touchEnd');
  await phone.press('5 =');
  await expect(phone.get('result')).toHaveText('105');
});

test('the shape row scrolls by touch, by dragging with a mouse and by its wheel', async ({
  phone,
  page,
}) => {
  const { y } = await phone.centre('shape-circle');
  await page.mouse.move(300, y);
  await page.mouse.wheel(0, 400);
  await expect(phone.get('shape-cylinder')).toBeInViewport();
  await page.mouse.move(60, y);
  await page.mouse.down();
  await page.mouse.move(200, y, { steps: 5 });
  await page.mouse.up();
  await expect(phone.get('shape-circle')).toBeInViewport();
  await phone.touch('touchStart', { x: 330, y });
  await phone.slide({ x: 330, y }, { x: 40, y });
  await phone.touch('touchEnd');
  await expect(phone.get('shape-cylinder')).toBeInViewport();
});
