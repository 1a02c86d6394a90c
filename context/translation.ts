import { createContext, use } from 'react';
import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';

type Translation = { language: Language; t: Translate };

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('A screen was rendered outside AppProvider');
  return translation;
}
