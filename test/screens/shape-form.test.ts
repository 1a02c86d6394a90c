import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fill, find, get, openApp, press, tap, wait } from './driver';

test('a zero disables Send at once, and is named after a pause or on leaving the field', async () => {
  await openApp();
  await tap('shape-circle');
  fireEvent(get('dim-r'), 'focus');
  for (const moveOn of [() => wait(1500), () => fireEvent(get('dim-r'), 'blur')]) {
    fill({ 'dim-r': '0,' });
    expect(get('form-send')).toBeDisabled();
    expect(find('dim-r-problem')).toBeNull();
    await moveOn();
    expect(get('dim-r-problem')).toHaveTextContent('Must be greater than 0');
    fill({ 'dim-r': '0,5' });
    expect(get('form-send')).toBeEnabled();
  }
});

test('Send acts once however often it is tapped, and closing a form sends nothing', async () => {
  await openApp();
  await press('6 * -');
  await tap('shape-square');
  fill({ 'dim-a': '9' });
  await tap('back', 'shape-square');
  fill({ 'dim-a': '2' });
  const send = get('form-send');
  await act(async () => [send, send].forEach((button) => fireEvent.press(button)));
  await press('=');
  expect(get('result')).toHaveTextContent('−24');
});

test('an unknown shape goes home', async () => {
  await openApp({ path: '/shape/constructor' });
  expect(screen).toHavePathname('/');
});

test('a form reopens empty on the quantity last sent, and offers the last dimensions and the display', async () => {
  await openApp();
  await tap('shape-rectangle', 'quantity-perimeter');
  expect([find('form-last'), find('form-use')]).toEqual([null, null]);
  fill({ 'dim-a': '4.2', 'dim-b': '3.6' });
  await tap('form-send', 'shape-rectangle');
  expect(get('form-formula')).toHaveTextContent('2(a + b)');
  expect(get('form-reason')).toHaveTextContent('Fill in a, b');
  await tap('form-last');
  fireEvent(get('dim-b'), 'focus');
  await tap('form-use');
  expect(get('dim-a')).toHaveDisplayValue('4.2');
  expect(get('dim-b')).toHaveDisplayValue('15.6');
});

test('sides that do not meet yet are named only after a pause', async () => {
  await openApp({ path: '/shape/triangle' });
  fill({ 'dim-a': '30', 'dim-b': '40', 'dim-c': '5' });
  await wait(1000);
  expect([find('dim-b-problem'), find('form-reason')]).toEqual([null, null]);
  await wait(1000);
  expect(get('dim-b-problem')).toHaveTextContent(/inequality/);
  fill({ 'dim-c': '50', 'dim-h': '3' });
  expect(get('form-note')).toHaveTextContent('The three sides give 600. Check h.');
  expect(get('form-send')).toBeEnabled();
});
