import { I18n } from 'i18n-js';
import { en, type Strings } from '@/constants/strings/en';
import { sk } from '@/constants/strings/sk';
import type { Language } from './settings';

type StringPath = {
  [Group in keyof Strings]: `${Group}.${keyof Strings[Group] & string}`;
}[keyof Strings];

export type Translate = (path: StringPath, values?: Record<string, string | number>) => string;

const TRANSLATIONS = { en, sk };

export function decimalSeparator(language: Language): string {
  return TRANSLATIONS[language].number.decimalSeparator;
}

export function createTranslate(language: Language): Translate {
  const i18n = new I18n({ [language]: TRANSLATIONS[language] }, { locale: language });
  return (path, values) => i18n.t(path, values);
}
