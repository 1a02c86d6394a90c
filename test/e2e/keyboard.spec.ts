import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false });
test.beforeEach(({ phone }) => phone.open());

test('the keyboard works every key that it has', async ({ phone, page }) => {
  await page.keyboard.type('1,5*8/0.5-4+10%=');
  await expect(phone.get('result')).toHaveText('22');
  await page.keyboard.type('+79');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(phone.get('result')).toHaveText('29');
  await page.keyboard.press('Escape');
  await expect(phone.get('result')).toHaveText('0');
});

test('Enter after a clicked key is only =, and on a key reached by Tab only that key', async ({
  phone,
  page,
}) => {
  await page.keyboard.type('2+');
  await phone.get('key-d7').click();
  await page.keyboard.press('Enter');
  await expect(phone.get('expression')).toHaveText('2 + 7 =');
  await page.keyboard.type('+');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(phone.get('expression')).toHaveText('9 + 8');
});

test('it is off under a sheet or another screen, and Escape closes a sheet without clearing', async ({
  phone,
  page,
}) => {
  await page.keyboard.type('5');
  await phone.get('prog-0').press('Space');
  await expect(page.getByRole('dialog')).toBeFocused();
  await phone.get('editor-value').pressSequentially('12');
  await page.keyboard.press('Escape');
  await expect(phone.get('prog-0')).toBeFocused();
  await phone.tap('open-settings', 'size-large');
  await page.keyboard.type('34');
  await phone.tap('back');
  await phone.get('result').waitFor();
  await page.keyboard.type('6');
  await expect(phone.get('result')).toHaveText('56');
});

test('the copy and paste shortcuts carry a number round', async ({ phone, page }) => {
  await page.keyboard.type('1234.5');
  await page.keyboard.press('ControlOrMeta+c');
  await expect(phone.get('message')).toHaveText('Copied 1234.5');
  await page.keyboard.type('+');
  await page.keyboard.press('ControlOrMeta+v');
  await expect(phone.get('subtotal')).toHaveText('= 2 469');
});

test('x multiplies and : divides, and a key that does nothing says so', async ({ phone, page }) => {
  for (const [keys, line, expected] of [
    ['100:4=', 'result', '25'],
    ['12x3=', 'result', '36'],
    ['2*(3+4)=', 'subtotal', 'Brackets are not supported'],
    ['2^3=', 'subtotal', 'The ^ key is not supported'],
  ]) {
    await page.keyboard.type(keys);
    await expect(phone.get(line)).toHaveText(expected);
  }
});

test('the tape can be opened and corrected by keyboard alone', async ({ phone, page }) => {
  await page.keyboard.type('10+20');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await phone.get('tape-number-0').press('Enter');
  await expect(phone.get('tape-value')).toBeFocused();
  await page.keyboard.type('15\n');
  await phone.get('tape-copy-total').press('Escape');
  await page.keyboard.type('+1\n');
  await expect(phone.get('expression')).toHaveText('15 + 20 + 1 =');
});
