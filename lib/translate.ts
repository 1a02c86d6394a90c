import { I18n } from 'i18n-js';
import { en, type Strings } from '@/constants/strings/en';
import { sk } from '@/constants/strings/sk';
import type { Language } from './settings';

type StringPath = {
  [Group in keyof Strings]: `${Group}.${keyof Strings[Group] & string}`;
}[keyof Strings];

export type Translate = (path: StringPath, values?: Record<string, string | number>) => string;

export type Translation = { language: Language; t: Translate };

const TRANSLATIONS = { en, sk };

export function decimalSeparator(language: Language): string {
  return TRANSLATIONS[language].number.decimalSeparator;
}

function slovakPluralForm(count: number): string {
  if (count === 1) return 'one';
  return count >= 2 && count <= 4 ? 'few' : 'other';
}

export function createTranslate(language: Language): Translate {
  const i18n = new I18n({}, { locale: language });
  // Given to the constructor, every string would be copied before the first key.
  i18n.translations = TRANSLATIONS;
  i18n.pluralization.register('sk', (_i18n, count) => [slovakPluralForm(count)]);
  return (path, values) => i18n.t(path, values);
}
