import { storedResults, tilersKeys } from '../stored-data';
import { expect, test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.open({ progKeys: tilersKeys(), recentResults: storedResults(4) });
  await phone.press('100 +');
});

/** A loose one: its second half lands 18 points off, and stays down past the end of the shield. */
async function doubleTap(phone, testId, position = {}) {
  await phone.get(testId).tap({ trial: true });
  await phone.pause();
  const { x, y } = { ...(await phone.centre(testId)), ...position };
  await phone.touchAt({ x, y }, 20);
  await phone.page.waitForTimeout(120);
  await phone.touchAt({ x: x + 18, y }, 380);
  await phone.pause();
}

test('a double tap acts once on a shape and on Send', async ({ phone }) => {
  await doubleTap(phone, 'shape-rectangle');
  await phone.fill({ 'dim-a': '4.2', 'dim-b': '3.6' });
  await doubleTap(phone, 'form-send');
  await expect(phone.get('dim-a')).toHaveCount(0);
  await expect(phone.get('expression')).toHaveText('100 + 15.12');
});

test('a double tap acts once on Save, Cancel and a recent result', async ({ phone }) => {
  for (const button of ['editor-save', 'editor-cancel']) {
    await phone.hold('prog-0');
    await doubleTap(phone, button);
  }
  await phone.tap('open-recent');
  await doubleTap(phone, 'recent-1');
  await expect(phone.get('expression')).toHaveText('100 + 432');
});

test('a double tap acts once on the tape, one of its numbers and Save', async ({ phone }) => {
  for (const button of ['expression', 'tape-number-0', 'tape-save']) await doubleTap(phone, button);
  await expect(phone.get('tape-total')).toHaveText('100');
  await expect(phone.get('message')).toHaveCount(0);
});

test('a double tap acts once on Rearrange keys, its Cancel, and Back in Settings', async ({
  phone,
  page,
}) => {
  await doubleTap(phone, 'open-settings');
  for (const [button, path] of [
    ['rearrange', '/rearrange'],
    ['layout-cancel', '/settings'],
    ['back', '/'],
  ]) {
    await doubleTap(phone, button);
    await expect(page).toHaveURL(phone.url + path);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test('sideways, a double tap acts once on Reset keypad just where its confirmation appears', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await phone.tap('open-settings', 'reset-keypad');
  const confirm = await phone.get('confirm').boundingBox();
  await phone.tap('question-cancel');
  await doubleTap(phone, 'reset-keypad', { x: confirm.x + 20, y: confirm.y + confirm.height - 4 });
  await expect(phone.get('confirm')).toBeVisible();
});

test('a double tap acts once on each type of key', async ({ phone }) => {
  await phone.tap('prog-7');
  const row = await phone.get('type-mem').boundingBox();
  for (const type of ['mem', 'empty', 'number', 'function']) {
    await doubleTap(phone, `type-${type}`);
    expect(await phone.get('type-mem').boundingBox()).toEqual(row);
  }
  await phone.tap('editor-save');
  await expect(phone.get('prog-7')).toHaveText('%');
});
