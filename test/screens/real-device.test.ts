import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { realDevice } from '@/lib/device/real-device';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'sk' }, { languageCode: 'en' }],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    isLoaded: false,
    seekTo: jest.fn(),
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

test('a haptic uses the call that needs no permission', async () => {
  await realDevice.haptics.keyDown();
  const calls = [performAndroidHapticsAsync.mock.calls, impactAsync.mock.calls];
  expect(calls).toEqual(Platform.OS === 'android' ? [[['keyboard-tap']], []] : [[], [['light']]]);
});

test('clicks respect the silent switch, mix with music, and use one player until it is released', async () => {
  for (let click = 0; click < 6; click++) await realDevice.sound.click();
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }],
  ]);
  await realDevice.sound.release();
  await realDevice.sound.click();
  const uses = createAudioPlayer.mock.results.map(({ value }) =>
    [value.play, value.release].map(({ mock }) => mock.calls.length),
  );
  expect(uses).toEqual([
    [6, 1],
    [1, 0],
  ]);
});

test('the language is the first that the phone lists', () => {
  expect(realDevice.language()).toBe('sk');
});
