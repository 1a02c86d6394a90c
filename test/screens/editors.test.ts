import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { createRecordingDevice } from '../stand-ins/recording-device';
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
  expect(get('editor-value')).toHaveDisplayValue('-0.666666666666667');
  expect(get('editor-preview')).toHaveTextContent('≈−0.666667');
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

test('the subtotal and the value of a MEM key are offered too', async () => {
  await openApp({ stored: { progKeys: tilersKeys() } });
  await press('120 + 340 + 56');
  await hold('prog-3');
  await tap('type-number');
  for (const [chip, value] of [
    ['editor-use', '56'],
    ['editor-use-subtotal', '516'],
    ['editor-use-memory', '461.895'],
  ]) {
    await tap(chip);
    expect(get('editor-value')).toHaveDisplayValue(value);
  }
  expect(get('editor-example')).toHaveTextContent(/100 × 461.895 = 46 189.5/);
});

test.each([
  ['Clear key', ['editor-clear'], 'Key 4 cleared'],
  ['a change of type', ['type-function', 'editor-save'], 'Key 4 changed'],
])('%s can be undone, even after a stray press', async (_what, taps, message) => {
  const { storage } = await openApp({ stored: { progKeys: tilersKeys() } });
  await hold('prog-3');
  await tap(...taps);
  await press('0');
  expect(screen.getByText(message)).toBeOnTheScreen();
  await tap('restore-key');
  expect(storage.json('progKeys')).toEqual(tilersKeys());
  await press('P8');
  expect(get('editor-clear')).toBeDisabled();
});

test('keys that could not be read are not offered for filling, and appear when they can be', async () => {
  const device = createRecordingDevice({ stored: { progKeys: tilersKeys() } });
  device.storage.failRead = (key) => key === 'progKeys';
  await openApp({ device });
  expect(get('subtotal')).toHaveTextContent('');
  await press('P1');
  device.storage.failRead = () => false;
  await wait(2000);
  expect(get('editor-value')).toHaveDisplayValue('1.23');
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

test('the storage notice waits for OK and shows once', async () => {
  const device = await openApp({ stored: { progKeys: '[{' } });
  await wait(60_000);
  expect(get('notice')).toHaveTextContent(/could not be read/);
  await tap('notice-ok');
  expect(find('notice')).toBeNull();
  await restartApp(device);
  expect(find('notice')).toBeNull();
});
