export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const DISPLAY_SIZES = ['large', 'medium', 'small'] as const;
export const LANGUAGE_CHOICES = ['sk', 'en'] as const;

export type DisplaySize = (typeof DISPLAY_SIZES)[number];
export type Language = (typeof LANGUAGE_CHOICES)[number];

export type Settings = {
  theme: (typeof THEME_CHOICES)[number];
  displaySize: DisplaySize;
  leftHanded: boolean;
  sound: boolean;
  haptics: boolean;
  language: Language;
};

export function firstSettings(deviceLanguage: string | null): Settings {
  return {
    theme: 'system',
    displaySize: 'medium',
    leftHanded: false,
    sound: true,
    haptics: true,
    language: LANGUAGE_CHOICES.find((language) => language === deviceLanguage) ?? 'en',
  };
}
