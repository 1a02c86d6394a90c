import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Device } from './device';
import { realHaptics } from './real-haptics';
import { createRealSound } from './real-sound';

export const realDevice: Device = {
  storage: AsyncStorage,
  haptics: realHaptics,
  sound: createRealSound(),
  clipboard: { read: () => getStringAsync(), write: (text) => setStringAsync(text) },
  // In a browser `getLocales` first loads number formats, which the first key would wait for.
  language: () =>
    Platform.OS === 'web' ? navigator.language.replace(/-.*/, '') : getLocales()[0].languageCode,
};
