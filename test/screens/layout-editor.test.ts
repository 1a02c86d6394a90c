import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { DEFAULT_PLACEMENTS } from '@/lib/keypad/placements';
import { storedSettings } from '../stored-data';
import { drag, find, gesture, get, openApp, tap } from './driver';

async function openEditor(settings = {}) {
  const device = await openApp({ stored: { settings: storedSettings(settings) } });
  await tap('open-settings', 'rearrange');
  return device;
}

async function movedKeys({ storage }) {
  await tap('layout-done');
  const moved = (storage.json('basePlacements') ?? DEFAULT_PLACEMENTS).filter(
    ({ position }, index) => position !== DEFAULT_PLACEMENTS[index].position,
  );
  return Object.fromEntries(moved.map(({ keyId, position }) => [keyId, position]));
}

test.each([
  ['left-handed', { leftHanded: true }, ['d7', -2, 0], { d7: 6, d9: 4 }],
  ['onto the far half of the double-width key', {}, ['eq', -2, 0], { eq: 16, d0: 19 }],
  ['down a row', {}, ['d5', 0, 1], { d5: 13, d2: 9 }],
  ['outside the grid', {}, ['d7', 1, -3], {}],
  ['that is interrupted', {}, ['d7', 2, 0, State.CANCELLED], {}],
])('a drag %s', async (_how, settings, move, expected) => {
  const device = await openEditor(settings);
  await drag(...move);
  expect(device.counts.holdHaptics).toBe(1);
  expect(await movedKeys(device)).toEqual(expected);
});

test('two keys can be swapped without dragging', async () => {
  const device = await openEditor();
  await gesture('tap-d7');
  await tap('swap-key');
  await gesture('tap-add');
  expect(get('place-d7')).toHaveAccessibleName('7, row 4, column 4, Neutral');
  expect(await movedKeys(device)).toEqual({ d7: 15, add: 4 });
});

test('a swap can be called off without losing the draft', async () => {
  const device = await openEditor();
  await drag('d7', 2, 0);
  await gesture('tap-eq');
  await tap('swap-key');
  expect(get('swap-ring')).toBeOnTheScreen();
  await tap('swap-cancel');
  expect(find('swap-ring')).toBeNull();
  expect(await movedKeys(device)).toEqual({ d7: 6, d9: 4 });
});

test('a key that is lifted and never moved counts as tapped', async () => {
  await openEditor();
  await drag('d7', 0, 0);
  await tap('colour-4');
  expect(get('place-d7')).toHaveAccessibleName('7, row 2, column 1, Green');
});

test.each([
  ['Cancel', () => tap('layout-cancel')],
  [
    'Back',
    async () => {
      act(() => router.back());
      await tap('confirm');
    },
  ],
])('%s reverts places and colours, and stores nothing', async (_way, leave) => {
  const { storage } = await openEditor();
  await drag('d7', 2, 0);
  await gesture('tap-d7');
  await tap('colour-4');
  expect(get('place-d7')).toHaveAccessibleName('7, row 2, column 3, Green');
  await leave();
  await tap('rearrange');
  expect(get('place-d7')).toHaveAccessibleName('7, row 2, column 1, Neutral');
  expect(storage.attempts).toEqual([]);
});
