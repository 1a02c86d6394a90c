import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from '@/context/translation';

/** A browser has no splash and needs no gesture root, but its screen reader needs the language. */
export function RootView({ children }: PropsWithChildren): ReactNode {
  const { language } = useTranslation();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
}
