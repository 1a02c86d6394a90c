import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppProvider } from '@/context/AppProvider';
import { LONG_PRESS_MS } from '@/lib/keypad/press-tracker';
import { keyTestIds } from '../key-script';
import { createRecordingDevice } from '../stand-ins/recording-device';
import { fingerDown, fingerUp } from './fingers';

// Reanimated's own mock gives back the bare number here, without `get` and `set`.
const reanimated = jest.requireMock('react-native-reanimated');
reanimated.makeMutable = reanimated.useSharedValue;

export const get = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });
export const find = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export function setWindow(changes) {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1, ...changes };
  act(() => Dimensions.set({ window, screen: window }));
}

export async function openApp({ path = '/', device = undefined, window = {}, ...options } = {}) {
  setWindow(window);
  device ??= createRecordingDevice(options);
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProvider device={device}>{children}</AppProvider>,
  });
  await wait();
  await wait();
  return device;
}

export async function restartApp(device) {
  await wait();
  screen.unmount();
  await openApp({ device });
}

export async function hold(testId, ms = LONG_PRESS_MS) {
  fingerDown(testId);
  await wait(ms);
  fingerUp(testId);
  await wait();
}

export async function press(script) {
  for (const testId of keyTestIds(script)) await hold(testId, 0);
}

export async function tap(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await wait();
  }
}

export async function flip(testId) {
  fireEvent(get(testId), 'valueChange', !get(testId).props.value);
  await wait();
}

export function fill(fields) {
  for (const [testId, text] of Object.entries(fields)) fireEvent.changeText(get(testId), text);
}

export async function gesture(testId, events = []) {
  await wait();
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await wait();
}

/** The cell of a key on the calculator, which stays mounted under the other screens. */
export function cellOf(testId) {
  for (let view = get(testId); ; view = view.parent) {
    const cell = [view.props.style].flat().find((style) => style?.left !== undefined);
    if (cell) return cell;
  }
}

/** Drags a key in the Layout Editor by whole cells. */
export function drag(keyId, columns, rows, ending = State.END) {
  const { width, height } = cellOf('key-d5');
  const moved = { translationX: columns * width, translationY: rows * height };
  const held = { x: width / 2, y: height / 2, translationX: 0, translationY: 0 };
  return gesture(`drag-${keyId}`, [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...held },
    moved,
    { state: ending, ...moved },
  ]);
}
