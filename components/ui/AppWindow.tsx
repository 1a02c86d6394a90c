/** What surrounds every screen: fonts, splash, status bar and the window's own background. */
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Fragment, type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useColours, useScheme } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { DoubleTapShield } from './DoubleTapShield';
import { FONT_FILES } from './font-files';

// A browser needs no root for gestures, and so starts without gesture-handler.
const GestureRoot = Platform.OS === 'web' ? Fragment : GestureHandlerRootView;

export function AppWindow({ children }: PropsWithChildren): ReactNode {
  const scheme = useScheme();
  const { page } = useColours();
  const { language } = useWording();
  const [hasFonts, fontFault] = useFonts(FONT_FILES);
  // A browser draws text again when its font arrives. A phone does not, so it waits.
  const isReady = Platform.OS === 'web' || hasFonts || fontFault !== null;

  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureRoot>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <DoubleTapShield>{children}</DoubleTapShield>
    </GestureRoot>
  );
}
