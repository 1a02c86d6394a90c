import { createContext, use } from 'react';
import type { Translation } from '@/lib/translate';

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('A screen was rendered outside AppProvider');
  return translation;
}
