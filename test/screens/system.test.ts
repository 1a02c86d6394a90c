/** What the phone's system does to the app: Back, the keyboard, the background, permissions and text size. */
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { storedSettings, tilersKeys } from '../stored-data';
import { drag, fill, find, gesture, get, openApp, press, restartApp, tap, wait } from './driver';
import { fingerDown, fingerOff } from './fingers';

const styleOf = (element) => StyleSheet.flatten(element.props.style);

/** Android's button or gesture. iOS has VoiceOver's escape on a modal, and the edge swipe on a page. */
async function systemBack() {
  const modal = find('sheet') ?? find('dialog');
  if (Platform.OS === 'android') act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  else if (modal) fireEvent(modal, 'accessibilityEscape');
  else act(() => router.back());
  await wait();
}

async function openWithSum(options = {}) {
  const device = await openApp({ stored: { progKeys: tilersKeys() }, ...options });
  await press('1 + 1 = 12 + 30');
  return device;
}

test.each([
  ['the tape', ['open-tape'], 'tape-total', 'key-eq'],
  ['the tape’s editor', ['open-tape', 'tape-number-1'], 'tape-value', 'tape-copy-total'],
  ['recent results', ['open-recent'], 'recent-0', 'key-eq'],
  ['the question before clearing them', ['open-recent', 'recent-clear'], 'confirm', 'recent-0'],
  ['a shape form', ['shape-circle'], 'dim-r', 'key-eq'],
  ['Settings', ['open-settings'], 'rearrange', 'key-eq'],
  ['the question before a reset', ['open-settings', 'reset-keypad'], 'confirm', 'rearrange'],
  ['an unchanged Layout Editor', ['open-settings', 'rearrange'], 'layout-done', 'rearrange'],
])('Back closes %s, and nothing else', async (_what, taps, closed, shown) => {
  await openWithSum();
  await tap(...taps);
  expect(get(closed)).toBeOnTheScreen();
  await systemBack();
  expect(find(closed)).toBeNull();
  expect(screen.getByTestId(shown)).toBeOnTheScreen();
  expect(get('subtotal')).toHaveTextContent('= 42');
});

test('Back on a form opened from the tape returns to that number’s editor', async () => {
  await openApp();
  await tap('shape-square');
  fill({ 'dim-a': '3' });
  await tap('form-send', 'expression', 'tape-number-0', 'tape-dimensions');
  await systemBack();
  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('tape-dimensions')).toBeOnTheScreen();
});

test('Back in the Layout Editor closes its sheet, and asks before it drops changes', async () => {
  await openApp();
  await tap('open-settings', 'rearrange');
  await drag('d7', 2, 0);
  await gesture('tap-d7');
  await systemBack();
  expect([find('colour-0'), find('confirm')]).toEqual([null, null]);
  await systemBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await systemBack();
  expect(screen.getByTestId('place-d7')).toHaveAccessibleName('7, row 2, column 3, Neutral');
});

/** Sends the keyboard's event, then the layout that the padding made for it leads to. */
async function openKeyboard(height) {
  const layOut = (element, laidOut) =>
    act(async () =>
      element.props.onLayout({
        persist() {},
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: laidOut } },
      }),
    );
  const [outer, inner] = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findAll(({ type }) => type === 'View');
  await layOut(outer, 844);
  const event = { endCoordinates: { screenY: 844 - height, height } };
  await act(
    async () =>
      void DeviceEventEmitter.emit(
        Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
        event,
      ),
  );
  await layOut(inner, 844 - styleOf(outer).paddingBottom);
}

test.each([
  ['Key Editor', () => press('P8'), 'editor-save'],
  ['tape’s editor', () => tap('open-tape', 'tape-number-1'), 'tape-save'],
])('the %s fits above the keyboard, with Save outside what scrolls', async (_sheet, open, save) => {
  await openWithSum();
  await open();
  await openKeyboard(534);
  const panel = get('sheet').findByProps({ role: 'dialog' });
  expect(styleOf(panel).maxHeight).toBe(302);
  expect(within(panel).getByTestId(save)).toBeOnTheScreen();
  expect(within(panel.findByType(ScrollView)).queryByTestId(save)).toBeNull();
});

test('over a form the keyboard pins the result beside Send, and its bar is in the app’s language', async () => {
  await openApp({
    path: '/shape/rectangle',
    stored: { settings: storedSettings({ language: 'sk' }) },
  });
  const scrolledResult = () =>
    within(screen.UNSAFE_getByType(ScrollView)).queryByTestId('form-result');
  expect(scrolledResult()).not.toBeNull();
  await openKeyboard(336);
  fireEvent(get('form-reason'), 'layout', { nativeEvent: { layout: { width: 390, height: 446 } } });
  expect(scrolledResult()).toBeNull();
  expect(get('form-result')).toBeOnTheScreen();
  expect(['dim-a', 'dim-b'].map((field) => get(field).props.inputAccessoryViewButtonLabel)).toEqual(
    ['Ďalej', 'Hotovo'],
  );
});

test('a screen reader can copy and paste, and a denied paste is named and changes nothing', async () => {
  const device = await openWithSum();
  async function perform(actionName) {
    const result = screen.getByRole('status');
    expect(result.type).toBe('View');
    fireEvent(result, 'accessibilityAction', { nativeEvent: { actionName } });
    await wait();
  }
  // A refused prompt reads as an empty clipboard.
  await perform('paste');
  expect(get('message')).toHaveTextContent(/not allowed/);
  await perform('copy');
  expect(get('message')).toHaveTextContent('Copied 30');
  expect(device.clipboardText).toBe('30');
});

test('in the background the player is released and a held key dropped, and the sum outlives a kill', async () => {
  AppState.addEventListener.mockClear();
  const device = await openWithSum();
  async function becomes(status) {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') act(() => listener(status));
    await wait(1000);
  }
  await wait(1000);
  expect(device.hasPlayer).toBe(true);
  fingerDown('key-d7');
  fingerOff('key-d7');
  await becomes('background');
  expect(device.hasPlayer).toBe(false);
  await becomes('active');
  expect(device.hasPlayer).toBe(true);
  await becomes('background');
  await restartApp(device);
  await press('=');
  expect(get('result')).toHaveTextContent('42');
});

test('at 1.6× system text, fields take a row each and the tape grows, while keys keep their size', async () => {
  const sizes = [];
  for (const fontScale of [1, 1.6]) {
    await openWithSum({ window: { fontScale } });
    await tap('open-tape');
    const textSize = (testId, text) =>
      styleOf(within(get(testId)).getByText(text, { includeHiddenElements: true })).fontSize;
    const [key, tape] = [textSize('key-d7', '7'), textSize('tape-number-1', '30')];
    await tap('back', 'shape-rectangle');
    sizes.push({ key, tape, field: styleOf(get('field-dim-a')).width });
    screen.unmount();
  }
  expect(sizes).toEqual([
    { key: sizes[0].key, tape: 17, field: 175 },
    { key: sizes[0].key, tape: 17 * 1.6, field: 358 },
  ]);
});
