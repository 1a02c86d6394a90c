import { storedSettings, storedSum } from '../stored-data';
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

/** Text that its own box or the window cuts off. */
function clippedTexts() {
  const exempt = '[data-testid=shapes], svg';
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
        box.left <
          (element.closest('[data-testid=expression]')?.getBoundingClientRect().left ?? 0) ||
        box.right >
          (element.closest('[data-testid=tape-list]')?.getBoundingClientRect().right ?? Infinity) ||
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

  test(`the longest message half covers no number at ${width}×${height}`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await phone.open({
      calculation: storedSum(9),
      settings: storedSettings({ language: 'sk', displaySize: 'large' }),
    });
    await page.evaluate(() => navigator.clipboard.writeText('12,345 %'));
    await page.keyboard.press('ControlOrMeta+v');
    await expect(phone.get('message')).toHaveCSS('opacity', '1');
    const message = await phone.get('message').boundingBox();
    // A digit starts well under the top of its line.
    expect(message.y + message.height).toBeLessThan(
      (await phone.get('result').boundingBox()).y + 8,
    );
    expect(
      await phone
        .get('expression')
        .evaluate((rows) => rows.checkVisibility({ opacityProperty: true })),
    ).toBe(false);
  });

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
      'key-d1 key-eq expression tape-number-0 tape-save tape-copy-lines back open-recent back prog-0 editor-clear editor-cancel shape-circle form-send back open-settings rearrange place-eq colour-8 layout-cancel back';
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
    await phone.open({ calculation: storedSum(3) });
    for (const [openers, field, ...pinned] of [
      ['shape-trapezoid', 'dim-h', 'form-result', 'form-reason', 'form-send'],
      ['open-tape tape-number-2', 'tape-value', 'tape-save', 'tape-remove'],
      ['prog-0', 'editor-label', 'editor-save', 'editor-cancel'],
    ]) {
      await page.setViewportSize({ width, height: 640 });
      await phone.restart();
      await phone.tap(...openers.split(' '), field);
      await page.setViewportSize({ width, height });
      for (const testId of [field, ...pinned])
        await expect(phone.get(testId)).toBeInViewport({ ratio: 0.98 });
    }
  });
}
