import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { storedSum, tilersKeys } from '../stored-data';
import { fill, find, get, hold, openApp, press, restartApp, tap, wait } from './driver';

const openWithKeys = () => openApp({ stored: { progKeys: tilersKeys() } });

test('a number and its operator are corrected with a live total, and Undo takes that back', async () => {
  await openWithKeys();
  await press('12.5 + 18.9 + 2 * P2');
  expect(get('open-tape')).toHaveAccessibleName('3 lines');
  await tap('open-tape');
  expect(get('tape-total')).toHaveTextContent('81.2');
  await tap('tape-number-1', 'tape-op-sub');
  fill({ 'tape-value': '1,89' });
  expect(get('tape-total')).toHaveTextContent('60.41');
  await tap('tape-save', 'back');
  expect(get('expression')).toHaveTextContent('12.5 − 1.89 + 2 × Tile');
  await tap('undo');
  expect(get('subtotal')).toHaveTextContent('= 81.2');
});

test.each([
  ['', 'Enter a number'],
  ['3,5 m', 'Leave out letters and units: only the number'],
  ['0', 'Cannot divide by zero'],
])('the value %j is refused under the field, and the draft is kept', async (text, cause) => {
  await openApp();
  await press('10 / 2 + 1');
  await tap('expression', 'tape-number-1');
  fill({ 'tape-value': text });
  await tap('tape-save');
  expect(get('tape-value-problem')).toHaveTextContent(cause);
  expect(get('tape-value')).toHaveDisplayValue(text);
  await tap('tape-cancel');
  expect(get('tape-total')).toHaveTextContent('6');
});

test('a shape keeps its dimensions through a restart, and its form replaces it', async () => {
  const device = await openApp();
  await press('100 +');
  await tap('shape-rectangle', 'quantity-perimeter');
  fill({ 'dim-a': '4.2', 'dim-b': '3.6' });
  await tap('form-send');
  await press('+ 1');
  await restartApp(device);
  await tap('open-tape', 'tape-number-1', 'tape-op-sub', 'tape-dimensions');
  expect(get('form-result')).toHaveTextContent('15.6');
  fill({ 'dim-b': '3' });
  await tap('form-send');
  expect(get('tape-number-1')).toHaveTextContent(/perimeter4.2 × 3$/);
  expect(get('tape-total')).toHaveTextContent('86.6');
});

test('removing the only line clears, closes the tape and can be undone', async () => {
  await openApp();
  await press('6 * 7');
  await tap('expression', 'tape-number-0');
  expect(find('tape-op-add')).toBeNull();
  await tap('tape-remove');
  expect([find('tape-total'), get('result').props.children]).toEqual([null, '0']);
  await tap('undo');
  expect(get('subtotal')).toHaveTextContent('= 42');
});

test('a screen reader finds each number by its line, and hears what was copied', async () => {
  const device = await openWithKeys();
  await press('1200 + 2 * P2');
  fireEvent.press(screen.getByHintText('Opens all of its lines'));
  expect(screen.getByLabelText('Total = 1 249.8')).toBeOnTheScreen();
  await tap('tape-copy-total');
  expect(device.clipboardText).toBe('1249.8');
  await tap('tape-copy-lines');
  expect(device.clipboardText).toContain('2) + 2 × Tile (24.9) = 49.8');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Copied 2 lines');
  fireEvent.press(screen.getByRole('button', { name: 'Line 2: × Tile (24.9)' }));
  await wait();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('24.9');
});

test('a thousand lines open at their end, and only those in view are drawn', async () => {
  await openApp({ stored: { calculation: storedSum(1000) } });
  await tap('open-tape');
  expect(get('tape-number-999')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^tape-number-/)).toHaveLength(9);
});

test('a wiped sum is listed as unfinished, and its pencil reopens it', async () => {
  await openApp();
  await press('10 + 20 + 345');
  await hold('key-back');
  await press('30 C 1 + 1 =');
  await tap('open-recent');
  expect(get('recent-1')).toHaveTextContent('10 + 20 + 30Unfinished60');
  await tap('reopen-1');
  expect(get('tape-total')).toHaveTextContent('60');
});
