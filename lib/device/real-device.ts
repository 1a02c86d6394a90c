import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import type { Device } from './device';
import { realHaptics } from './real-haptics';
import { createRealSound } from './real-sound';

export const realDevice: Device = {
  storage: AsyncStorage,
  haptics: realHaptics,
  sound: createRealSound(),
  clipboard: { read: () => getStringAsync(), write: (text) => setStringAsync(text) },
  language: () => getLocales()[0].languageCode,
};
