import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { FONT_FILES } from '@/components/ui/font-files';
import { AppProvider } from '@/context/AppProvider';
import { realDevice } from '@/lib/device/real-device';

void preventAutoHideAsync();

function Oktavo(): ReactNode {
  // The fonts load while storage is read. RootView waits for them, and copes if they fail.
  useEffect(() => void loadFonts(FONT_FILES).catch(() => {}), []);
  return (
    <AppProvider device={realDevice}>
      <ExpoRoot context={require.context('./app')} />
    </AppProvider>
  );
}

registerRootComponent(Oktavo);
