import { visitEveryScreen } from './every-screen';
import { expect, test } from './fixtures';

const WINDOW_SIZES = [
  [320, 568],
  [360, 640],
  [390, 844],
  [844, 390],
  [820, 1180],
  [1440, 900],
  [360, 320],
];
const KEY_SELECTOR = '[data-testid^=key-], [data-testid^=prog-]';

/** Text that its own box or the window cuts off. A key's value and the expression may run over. */
function clippedTexts() {
  const exempt = '[data-testid=expression], [data-testid=prog-2], [data-testid=shapes], svg';
  return [...document.querySelectorAll('#root *')]
    .filter(
      (element) =>
        element.firstChild?.nodeType === Node.TEXT_NODE &&
        element.checkVisibility() &&
        !element.closest(exempt),
    )
    .filter((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const box = element.getBoundingClientRect();
      const endsInDots =
        getComputedStyle(element).textOverflow === 'ellipsis' &&
        range.getBoundingClientRect().width > box.width + 0.05;
      return (
        endsInDots ||
        element.scrollWidth > element.clientWidth + 1 ||
        box.left < 0 ||
        box.right > innerWidth
      );
    })
    .map((element) => element.textContent);
}

for (const [width, height] of WINDOW_SIZES) {
  for (const language of ['en', 'sk']) {
    test(`no text is clipped at ${width}×${height} in ${language}`, async ({ phone, page }) => {
      await page.setViewportSize({ width, height });
      await visitEveryScreen(phone, { language, displaySize: 'large' }, async (name) => {
        expect.soft(await page.evaluate(clippedTexts), name).toEqual([]);
      });
    });
  }

  test(`every key is big enough and within reach at ${width}×${height}`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await phone.open();
    await expect(page.locator(KEY_SELECTOR)).toHaveCount(27);
    for (const key of await page.locator(KEY_SELECTOR).all()) {
      if (height === 320)
        await key.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
      await expect(key).toBeInViewport({ ratio: 0.98 });
      expect((await key.boundingBox()).height).toBeGreaterThan(width === 320 ? 39.9 : 43.9);
    }
    await expect(phone.get('result')).toBeInViewport({ ratio: 1 });
  });
}

for (const [width, height, insets] of [
  [390, 844, { top: 47, bottom: 34, left: 0, right: 0 }],
  [844, 390, { top: 0, bottom: 21, left: 47, right: 47 }],
]) {
  test(`controls keep inside the safe area at ${width}×${height}`, async ({ phone, page }) => {
    await page.setViewportSize({ width, height });
    await phone.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await phone.open();
    const walk =
      'key-eq open-recent back prog-0 editor-clear shape-circle form-send back open-settings rearrange place-eq colour-8 layout-cancel back';
    for (const testId of walk.split(' ')) {
      const control = phone.get(testId);
      await control.scrollIntoViewIfNeeded();
      const box = await control.boundingBox();
      const margins = [
        box.y - insets.top,
        box.x - insets.left,
        height - insets.bottom - box.y - box.height,
        width - insets.right - box.x - box.width,
      ];
      expect(Math.min(...margins), testId).toBeGreaterThanOrEqual(0);
      if (await control.isEnabled()) await control.tap();
    }
  });
}

test('in a split screen a finger scrolls the keys without pressing one', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 422 });
  await phone.open();
  const from = await phone.centre('key-d8');
  await phone.touch('touchStart', from);
  await phone.slide(from, { ...from, y: 140 });
  await phone.touch('touchEnd');
  await expect(phone.get('key-eq')).toBeInViewport({ ratio: 0.98 });
  await expect(phone.get('result')).toHaveText('0');
});

// The window is shrunk to what an on-screen keyboard leaves, upright and sideways.
for (const [width, height] of [
  [360, 310],
  [844, 180],
]) {
  test(`the field and the actions stay in view in ${width}×${height}`, async ({ phone, page }) => {
    await phone.open();
    for (const [opener, field, ...pinned] of [
      ['shape-trapezoid', 'dim-h', 'form-result', 'form-send'],
      ['prog-0', 'editor-label', 'editor-save', 'editor-cancel'],
    ]) {
      await page.setViewportSize({ width, height: 640 });
      await phone.restart();
      await phone.tap(opener, field);
      await page.setViewportSize({ width, height });
      for (const testId of [field, ...pinned])
        await expect(phone.get(testId)).toBeInViewport({ ratio: 0.98 });
    }
  });
}
