/** The root. It takes the device's services, and shows nothing until all that is stored is read. */
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { Device } from '@/lib/device/device';
import { type App, startApp } from '@/lib/store/start-app';
import { createTranslate } from '@/lib/translate';
import { AppContext, useAppState } from './app';
import { SchemeContext } from './theme';
import { TranslationContext } from './translation';

function Preferences({ children }: PropsWithChildren): ReactNode {
  const theme = useAppState((state) => state.settings.theme);
  const language = useAppState((state) => state.settings.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const translation = useMemo(() => ({ language, t: createTranslate(language) }), [language]);
  return (
    <SchemeContext value={theme === 'system' ? systemScheme : theme}>
      <TranslationContext value={translation}>{children}</TranslationContext>
    </SchemeContext>
  );
}

export function AppProvider({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactNode {
  const [app, setApp] = useState<App | null>(null);
  useLayoutEffect(() => {
    void startApp(device).then(setApp);
  }, [device]);
  if (!app) return null;
  return (
    <AppContext value={app}>
      <Preferences>{children}</Preferences>
    </AppContext>
  );
}
