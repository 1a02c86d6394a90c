import { fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import formatOne from '../fixtures/format-1.json';
import { storedKeys, storedResults, storedSettings, tilersKeys } from '../stored-data';
import { find, get, hold, openApp, press, tap, wait } from './driver';

test('a recent result becomes the next operand, and its sheet closes', async () => {
  await openApp({ stored: { recentResults: storedResults(3) } });
  await press('2 *');
  await tap('open-recent');
  expect(get('recent-1')).toHaveTextContent('13.5 × Hour =432');
  await tap('recent-1');
  expect(find('recent-1')).toBeNull();
  expect(get('subtotal')).toHaveTextContent('= 864');
});

test('clearing recent results asks first', async () => {
  const { storage } = await openApp({ stored: { recentResults: storedResults(3) } });
  await tap('open-recent', 'recent-clear', 'question-cancel');
  expect(storage.json('recentResults')).toHaveLength(3);
  await tap('recent-clear', 'confirm');
  expect(storage.json('recentResults')).toEqual([]);
  expect(screen.getByText(/will appear here/)).toBeVisible();
});

test('Reset keypad asks first', async () => {
  const { storage } = await openApp({ stored: formatOne });
  await tap('open-settings', 'reset-keypad', 'question-cancel');
  expect(storage.json('basePlacements')).toEqual(formatOne.basePlacements);
  await tap('reset-keypad', 'confirm');
  expect(storage.json('basePlacements')[4]).toEqual({ keyId: 'd7', position: 4, colorIndex: 0 });
});

test.each([
  ['paste-thousands', '1 234'],
  ['paste-decimal', '1.234'],
  ['question-cancel', '7'],
])('an unclear paste asks, and %s gives %s', async (answer, expected) => {
  await openApp({ clipboard: '1,234' });
  await press('7');
  fireEvent(get('display'), 'longPress');
  await tap('paste', answer);
  expect(get('result')).toHaveTextContent(expected);
  expect(find('question-cancel')).toBeNull();
});

test('saving the Empty type empties a key and keeps its colour', async () => {
  const { storage } = await openApp({ stored: { progKeys: tilersKeys() } });
  await hold('prog-0');
  await tap('type-empty', 'editor-save');
  expect(storage.json('progKeys')[0]).toEqual({ ...storedKeys()[0], colorIndex: 6 });
});

test('a screen that throws gives way to Try again, and nothing is lost', async () => {
  const stored = { progKeys: tilersKeys('sk'), settings: storedSettings({ language: 'sk' }) };
  const { storage } = await openApp({ stored });
  await press('12 + 30');
  const { render } = Text.prototype;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(Text.prototype, 'render').mockImplementation(function () {
    if (this.props.children === 'Posledné výsledky') throw new Error('A fault in rendering');
    return render.call(this);
  });
  // The same fault must not show while the sheet is only being preloaded.
  for (let step = 0; step < 6; step++) await wait(200);
  await tap('open-recent');
  expect(screen.getByRole('heading', { name: 'Niečo sa pokazilo' })).toBeVisible();
  await tap('try-again');
  await press('=');
  expect(get('result')).toHaveTextContent('42');
  expect(storage.json('progKeys')[0]).toEqual(stored.progKeys[0]);
});
