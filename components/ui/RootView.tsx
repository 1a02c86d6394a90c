import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FONT_FILES } from './font-files';

/** Keeps the splash up until the fonts are loaded: a phone does not redraw text when they arrive. */
export function RootView({ children }: PropsWithChildren): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  return isReady && <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
