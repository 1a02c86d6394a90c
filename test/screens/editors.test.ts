import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { memKey, storedKeys, tilersKeys } from '../stored-data';
import { fill, find, get, hold, openApp, press, restartApp, tap, wait } from './driver';

test('a bad value is named under its field, and the draft is kept', async () => {
  const { storage } = await openApp();
  await press('P1');
  await tap('editor-save');
  expect(get('editor-value-problem')).toHaveTextContent('Enter a number');
  fill({ 'editor-value': '19%', 'editor-label': 'Plaster' });
  await tap('editor-save', 'type-mem', 'type-number');
  expect(get('editor-value-problem')).toHaveTextContent(/19, 0.19 or 1.19/);
  expect(get('editor-label-problem')).toHaveTextContent('At most 6 characters');
  expect(get('editor-value')).toHaveDisplayValue('19%');
  expect(storage.json('progKeys')).toBeNull();
});

test('the Use chip parks the shown number to 15 digits, and ± negates it', async () => {
  await openApp();
  await press('2 / 3 = P1');
  await tap('editor-use', 'editor-sign');
  expect(get('editor-preview')).toHaveTextContent('−0.666666666666667');
  await tap('editor-save');
  await press('C P1');
  expect(get('result')).toHaveTextContent('−0.666666666666667');
});

test('Cancel and the back button leave a key unchanged, and Clear key resets its colour too', async () => {
  const { storage } = await openApp({ stored: { progKeys: tilersKeys() } });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  for (const leave of [
    () => tap('editor-cancel'),
    () => act(async () => listen.mock.lastCall[1]()),
  ]) {
    await hold('prog-0');
    fill({ 'editor-value': '5' });
    await leave();
    expect(find('editor-value')).toBeNull();
    expect(get('prog-0')).toHaveTextContent('VAT1.23');
  }
  await hold('prog-0');
  await tap('editor-clear');
  expect(storage.json('progKeys')[0]).toEqual(storedKeys()[0]);
});

test('a MEM key that has shaken does not shake again until it is tapped', async () => {
  await openApp({ stored: { progKeys: storedKeys(memKey()) } });
  const swings = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withSequence');
  await press('P1');
  for (const type of ['type-function', 'type-mem']) {
    await hold('prog-0');
    await tap(type, 'editor-save');
  }
  expect(swings).toHaveBeenCalledTimes(1);
  await press('P1');
  expect(swings).toHaveBeenCalledTimes(2);
});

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

test('the storage notice waits for OK and shows once', async () => {
  const device = await openApp({ stored: { progKeys: '[{' } });
  await wait(60_000);
  expect(get('notice')).toHaveTextContent(/could not be read/);
  await tap('notice-ok');
  expect(find('notice')).toBeNull();
  await restartApp(device);
  expect(find('notice')).toBeNull();
});
