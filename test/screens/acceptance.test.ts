import { screen } from 'expo-router/testing-library';
import { cellOf, drag, fill, flip, get, hold, openApp, press, restartApp, tap } from './driver';

async function program(slot, ...options) {
  await hold(`prog-${slot}`);
  await tap(...options, 'editor-save');
}

test('1. a Number key applies VAT, and is still there after a restart', async () => {
  const device = await openApp();
  await hold('prog-0');
  await tap('type-number');
  fill({ 'editor-value': '1.19', 'editor-label': 'VAT' });
  await tap('editor-save');
  await press('100 * P1 =');
  expect(get('expression')).toHaveTextContent('100 × VAT =');
  expect(get('result')).toHaveTextContent('119');
  await restartApp(device);
  expect(get('prog-0')).toHaveTextContent('VAT1.19');
});

test('2. a MEM key recalls the last result', async () => {
  await openApp();
  await program(1, 'type-mem');
  await press('12 * 3 = C P2');
  expect(get('result')).toHaveTextContent('36');
});

test('3. an empty MEM key enters nothing and shakes', async () => {
  await openApp();
  await program(1, 'type-mem');
  const swings = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withSequence');
  await press('5 P2');
  expect(get('result')).toHaveTextContent('5');
  expect(swings).toHaveBeenCalledTimes(1);
});

test('4. 200 + 10% is 220', async () => {
  await openApp();
  await program(0, 'type-function', 'op-percent');
  await press('200 + 10 P1 =');
  expect(get('result')).toHaveTextContent('220');
});

test('5. the root of −9 is invalid and leaves memory alone', async () => {
  await openApp();
  await program(0, 'type-function', 'op-sqrt');
  await program(1, 'type-mem');
  await press('7 = C - 9 P1 =');
  expect(get('result')).toHaveTextContent('Invalid input');
  expect(get('shape-circle')).toBeDisabled();
  await press('C P2');
  expect(get('result')).toHaveTextContent('7');
});

test('6. a circle goes into the calculation unrounded', async () => {
  await openApp();
  await tap('shape-circle');
  fill({ 'dim-r': '2' });
  await tap('quantity-area', 'form-send');
  expect(screen).toHavePathname('/');
  await press('* 2 =');
  expect(get('result')).toHaveTextContent('25.1327412287');
});

test('7. an impossible triangle cannot be sent', async () => {
  await openApp();
  await tap('shape-triangle');
  fill({ 'dim-a': '1', 'dim-b': '2', 'dim-c': '10' });
  await tap('quantity-perimeter');
  expect(get('dim-c-problem')).toHaveTextContent(/inequality/);
  expect(get('form-send')).toBeDisabled();
});

test('8. the surface of a cylinder', async () => {
  await openApp();
  await tap('shape-cylinder');
  fill({ 'dim-r': '1', 'dim-h': '2' });
  await tap('quantity-surface');
  expect(get('form-result')).toHaveTextContent('18.8495559215');
});

test('9. 7 dragged onto 9 stays swapped after a restart, and 8 stays put', async () => {
  const device = await openApp();
  const before = ['key-d7', 'key-d8', 'key-d9'].map(cellOf);
  await tap('open-settings', 'rearrange');
  await drag('d7', 2, 0);
  await tap('layout-done');
  await restartApp(device);
  expect(['key-d9', 'key-d8', 'key-d7'].map(cellOf)).toEqual(before);
});

test('10. left-handed mode mirrors the keypad, in rendering only', async () => {
  const device = await openApp();
  const before = cellOf('key-add');
  await tap('open-settings');
  await flip('left-handed');
  expect(['key-add', 'key-eq', 'prog-3'].map((key) => cellOf(key).left)).toEqual([0, 0, 0]);
  await flip('left-handed');
  expect(cellOf('key-add')).toEqual(before);
  expect(device.storage.attempts).not.toContain('basePlacements');
});

test('11. Slovak has Slovak labels and a decimal comma', async () => {
  await openApp();
  await tap('open-settings', 'language-sk');
  expect(screen.getByText('Nastavenia')).toBeVisible();
  await tap('back');
  await press('1.5 + 1 =');
  expect(get('result')).toHaveTextContent('2,5');
  expect(get('key-dot')).toHaveAccessibleName('Desatinná čiarka');
});

test('12. colour 5 takes its dark variant in dark mode', async () => {
  await openApp();
  await program(2, 'colour-5');
  expect(get('prog-2')).toHaveStyle({ backgroundColor: '#9DEDE6' });
  await tap('open-settings', 'theme-dark', 'back');
  expect(get('prog-2')).toHaveStyle({ backgroundColor: '#0E6369' });
});
