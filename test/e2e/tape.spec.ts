import { storedSum, tilersKeys } from '../stored-data';
import { expect, test } from './fixtures';

// Keys 1 to 7 are VAT 1.23, Tile 24.9, Hour 32, MEM, %, √x and x².
const open = (phone, stored = {}) => phone.open({ progKeys: tilersKeys(), ...stored });

async function swipeDown(phone) {
  const { x, y } = await phone.centre('tape-list');
  await phone.touch('touchStart', { x, y: y - 150 });
  await phone.slide({ x, y: y - 150 }, { x, y: y + 200 });
  await phone.page.waitForTimeout(150);
  await phone.touch('touchEnd');
}

test('a sum and a percentage go on after a restart', async ({ phone }) => {
  await open(phone);
  for (const [before, after, expected] of [
    ['120 + 80 + 45', '+ 30 =', '275'],
    ['1200 + 23 P5', '=', '1 476'],
  ]) {
    await phone.press(before);
    await phone.restart();
    await phone.press(after);
    await expect(phone.get('result')).toHaveText(expected);
  }
});

test('Undo mends a stray C, a zero divisor and a room sent without +', async ({ phone }) => {
  await open(phone);
  for (const [slip, after, expected] of [
    [() => phone.press('10 + 20 + 30 + 4 C BACK'), '0 =', '100'],
    [() => phone.press('10 + 20 + 36 / 0 = 12'), 'BACK 12 =', '33'],
    [() => phone.press('15.12 + 8.68').then(() => phone.sendShape('square', ['2'])), '=', '23.8'],
    [() => phone.press('1 + 234').then(() => phone.hold('key-back')), '=', '235'],
  ]) {
    await slip();
    await phone.tap('undo');
    await phone.press(after);
    await expect(phone.get('result')).toHaveText(expected);
  }
});

test('a changed key leaves no stale label, and a corrected result joins the first', async ({
  phone,
}) => {
  await open(phone);
  await phone.press('100 * P1');
  await phone.hold('prog-0');
  await phone.fill({ 'editor-value': '1.19' });
  await phone.tap('editor-save', 'key-eq');
  await expect(phone.get('expression')).toHaveText('100 × 1.23 =');
  await phone.press('BACK BACK P1 =');
  await phone.tap('open-recent');
  await expect(phone.get(/^recent-\d/)).toHaveText(['100 × VAT =119', '100 × 1.23 =123']);
});

test('line 3 of a 25-line receipt is corrected in eight taps, then a discount and change are worked out', async ({
  phone,
  page,
}) => {
  await open(phone);
  await phone.press(Array(25).fill('1.5').with(2, '18.9').with(23, '7').join(' + '));
  await phone.tap('open-tape');
  await expect(phone.get('tape-number-24')).toBeInViewport({ ratio: 1 });
  for (let swipes = 0; swipes < 3; swipes++) await swipeDown(phone);
  await phone.tap('tape-number-2');
  await page.keyboard.type('1.89');
  await phone.tap('tape-save', 'back');
  await expect(phone.get('subtotal')).toHaveText('= 43.39');

  await phone.tap('open-tape', 'tape-number-23', 'tape-remove', 'back');
  await phone.press('- 5 P5 =');
  await expect(phone.get('round')).toHaveText('Round to 34.57');
  await phone.tap('round');
  await phone.press('50 - P4 =');
  await expect(phone.get('result')).toHaveText('15.43');
});

test('among a thousand lines, Save and Cancel return to the same place', async ({ phone }) => {
  await open(phone, { calculation: storedSum(1000) });
  await phone.tap('open-tape');
  await expect(phone.get('tape-number-999')).toBeInViewport({ ratio: 1 });
  await swipeDown(phone);
  const number = phone.get('tape-number-988');
  await number.tap({ trial: true });
  const { y } = await number.boundingBox();
  for (const button of ['tape-cancel', 'tape-save']) {
    await phone.tap('tape-number-988', 'tape-op-sub', button);
    await expect.poll(async () => (await number.boundingBox()).y).toBeCloseTo(y, -0.5);
  }
  await expect(number).toHaveAccessibleName('Line 989: − 18.75');
});

test('at a thousand numbers the limit’s message stays until it is dismissed', async ({ phone }) => {
  await open(phone, { calculation: storedSum(1000) });
  await phone.press('+ 23 P5 =');
  await expect(phone.get('message')).toContainText('holds 1 000 numbers');
  await phone.tap('notice-ok');
  await expect(phone.get('message')).toHaveCount(0);
});
