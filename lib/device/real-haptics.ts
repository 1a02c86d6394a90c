import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Device } from './device';
import { isFeedbackAllowed } from './real-readiness';

async function vibrate(onAndroid: AndroidHaptics, elsewhere: ImpactFeedbackStyle): Promise<void> {
  if (!isFeedbackAllowed()) return;
  // On Android `impactAsync` drives the vibrator itself, which takes a permission.
  await (Platform.OS === 'android'
    ? performAndroidHapticsAsync(onAndroid)
    : impactAsync(elsewhere));
}

export const realHaptics: Device['haptics'] = {
  keyDown: () => vibrate(AndroidHaptics.Keyboard_Tap, ImpactFeedbackStyle.Light),
  keyHeld: () => vibrate(AndroidHaptics.Long_Press, ImpactFeedbackStyle.Medium),
};
