import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Text, View } from 'react-native';
import { tilersKeys } from '../stored-data';
import { find, flip, get, hold, openApp, press, setWindow, tap, wait } from './driver';
import { fingerDown, fingerOff, fingerUp } from './fingers';

test('rolling thumbs lose nothing and keep their order', async () => {
  await openApp();
  fingerDown('key-d1');
  fingerDown('key-d0');
  fingerUp('key-d1');
  fingerDown('key-d0');
  fingerUp('key-d0');
  fingerUp('key-d0');
  await wait(1000);
  expect(get('result')).toHaveTextContent('100');
});

test('sliding off cancels a key, and a long-press never also taps', async () => {
  await openApp({ stored: { progKeys: tilersKeys() } });
  fingerDown('key-d1');
  fingerOff('key-d1');
  await hold('prog-0');
  expect(get('editor-value')).toHaveDisplayValue('1.23');
  expect(get('result')).toHaveTextContent('0');
});

test.each([
  ['a rotation', () => setWindow({ width: 844, height: 390 })],
  ['a new page', () => tap('open-settings', 'back')],
  ['a sheet', () => tap('open-recent', 'back')],
])('%s cancels the key that is down', async (_what, interrupt) => {
  await openApp();
  await press('100 +');
  fingerDown('key-d7');
  await interrupt();
  await press('5 =');
  expect(get('result')).toHaveTextContent('105');
});

test('an ignored key gives its cause for two seconds, whatever is pressed meanwhile', async () => {
  await openApp({ stored: { progKeys: tilersKeys() } });
  await press('5 + P6 9');
  await wait(1900);
  expect(get('subtotal')).toHaveTextContent('Enter the number first, then √x');
  await wait(200);
  expect(get('subtotal')).toHaveTextContent('= 14');
});

test('typing a digit renders the display and no key', async () => {
  await openApp({ stored: { progKeys: tilersKeys() } });
  await press('12 +');
  // The presets' views are classes, so every render of one can be counted.
  const renders = [View, Text].map((component) => jest.spyOn(component.prototype, 'render'));
  await press('34');
  const rendered = renders.flatMap(({ mock }) => mock.contexts.map(({ props }) => props.testID));
  expect(rendered.filter((testId) => testId === 'result')).toHaveLength(2);
  expect(rendered.filter((testId) => /^(key|prog|shape)-/.test(testId))).toEqual([]);
});

test('a press gives one click and one haptic on touch-down, and each switch silences only its own', async () => {
  const { counts } = await openApp();
  fingerDown('key-d1');
  expect(counts).toMatchObject({ clicks: 1, haptics: 1 });
  fingerUp('key-d1');
  await tap('open-settings');
  await flip('sound');
  await tap('back');
  await press('23');
  expect(counts).toMatchObject({ clicks: 1, haptics: 3 });
  await tap('open-settings');
  await flip('sound');
  await flip('haptics');
  await tap('back');
  await press('4');
  expect(counts).toMatchObject({ clicks: 2, haptics: 3 });
});

test('a device without sound or vibration stays silent about it', async () => {
  const device = await openApp();
  device.sound.click = device.haptics.keyDown = () => Promise.reject(new Error('Unavailable'));
  await press('6 * 7 =');
  expect(get('result')).toHaveTextContent('42');
  expect(find('message')).toBeNull();
});

test('a screen reader can press and edit keys, and hears results and errors', async () => {
  await openApp({ stored: { progKeys: tilersKeys() } });
  const perform = (name, actionName) =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  fireEvent(screen.getByRole('button', { name: '2' }), 'accessibilityTap');
  for (const name of ['Times', 'Key 1, VAT, 1.23', 'Equals']) perform(name, 'activate');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2.46');
  await press('/ 0 =');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Cannot divide by zero',
  );
  perform('Key 1, VAT, 1.23', 'longpress');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('1.23');
  expect(screen.queryByRole('button', { name: 'Times' })).toBeNull();
});

test('the clipboard is read only when Paste is tapped', async () => {
  const { counts } = await openApp({ clipboard: '12,50 €' });
  fireEvent(get('display'), 'longPress');
  expect(counts.clipboardReads).toBe(0);
  await tap('paste');
  expect(get('result')).toHaveTextContent('12.5');
});
