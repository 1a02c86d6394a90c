export const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
export const DISPLAY_SIZES = ['large', 'medium', 'small'] as const;
export const LANGUAGE_OPTIONS = ['sk', 'en'] as const;

export type DisplaySize = (typeof DISPLAY_SIZES)[number];
export type Language = (typeof LANGUAGE_OPTIONS)[number];

export type Settings = {
  theme: (typeof THEME_OPTIONS)[number];
  displaySize: DisplaySize;
  leftHanded: boolean;
  sound: boolean;
  haptics: boolean;
  language: Language;
};

export function initialSettings(getDeviceLanguage: () => string | null): Settings {
  let language: Language | undefined;
  return {
    theme: 'system',
    displaySize: 'medium',
    leftHanded: false,
    sound: true,
    haptics: true,
    // A getter, so that a start which finds a stored language never has to ask the device.
    get language() {
      return (language ??= getDeviceLanguage() === 'sk' ? 'sk' : 'en');
    },
  };
}
