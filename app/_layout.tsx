import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppWindow } from '@/components/ui/AppWindow';
import { useColours } from '@/context/appearance';

export default function Routes(): ReactNode {
  const { page } = useColours();
  return (
    <AppWindow>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
        <Stack.Screen name="index" />
        {/* An iOS page sheet starts below the top of the window, which misleads keyboard avoidance. */}
        <Stack.Screen name="shape/[id]" options={{ presentation: 'fullScreenModal' }} />
        {/* A swipe back would compete with dragging a key, and would drop the changes. */}
        <Stack.Screen name="rearrange" options={{ gestureEnabled: false }} />
      </Stack>
    </AppWindow>
  );
}
