import { createContext, use } from 'react';
import type { Language } from '@/lib/settings';
import type { Translate } from '@/lib/translate';

type Wording = { language: Language; t: Translate };

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('A screen was rendered outside AppProvider');
  return wording;
}
