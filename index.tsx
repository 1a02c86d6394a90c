import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { FONT_FILES } from '@/components/ui/font-files';
import { AppProvider } from '@/context/AppProvider';
import { realDevice } from '@/lib/device/real-device';

void preventAutoHideAsync();
// The fonts load while storage is read. RootView waits for them, and copes if they fail.
loadFonts(FONT_FILES).catch(() => {});

function Oktavo(): ReactNode {
  return (
    <AppProvider device={realDevice}>
      <ExpoRoot context={require.context('./app')} />
    </AppProvider>
  );
}

registerRootComponent(Oktavo);
