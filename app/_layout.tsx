import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppShell } from '@/components/ui/AppShell';
import { useThemeColors } from '@/context/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/ErrorScreen';

export default function Routes(): ReactNode {
  const { background } = useThemeColors();
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
        <Stack.Screen name="index" />
        {/* An iOS page sheet starts below the top of the window, which misleads keyboard avoidance. */}
        <Stack.Screen name="shape/[id]" options={{ presentation: 'fullScreenModal' }} />
        {/* A swipe back would compete with dragging a key, and would drop the changes. */}
        <Stack.Screen name="rearrange" options={{ gestureEnabled: false }} />
      </Stack>
    </AppShell>
  );
}
