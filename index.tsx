import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProvider } from '@/context/AppProvider';
import { realDevice } from '@/lib/device/real-device';

void preventAutoHideAsync();

function Oktavo(): ReactNode {
  return (
    <AppProvider device={realDevice}>
      <ExpoRoot context={require.context('./app')} />
    </AppProvider>
  );
}

registerRootComponent(Oktavo);
