import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useThemeColors, useThemeScheme } from '@/context/theme';
import { DoubleTapShield } from './DoubleTapShield';
import { RootView } from './RootView';

/** What surrounds every screen: the system bars and the window's own background. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const iconStyle = useThemeScheme() === 'dark' ? 'light' : 'dark';
  const { background } = useThemeColors();
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <RootView>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />

      <DoubleTapShield>{children}</DoubleTapShield>
    </RootView>
  );
}
