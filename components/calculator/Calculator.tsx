import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MainContent } from '@/components/ui/MainContent';
import { useApp, useAppState } from '@/context/app';
import { CalculatorOverlay } from './CalculatorOverlay';
import { CalculatorPanes } from './CalculatorPanes';
import { EditorPreloader } from './EditorPreloader';
import { useHardwareKeyboard } from './use-hardware-keyboard';
import { useKeySound } from './use-key-sound';

/** The home screen, with whichever sheet or dialog is open over it. */
export function Calculator(): ReactNode {
  const { presses } = useApp();
  const insets = useSafeAreaInsets();
  const hasOverlay = useAppState((state) => state.overlay !== null);
  const isFocused = useIsFocused();
  const takesKeys = isFocused && !hasOverlay;
  useHardwareKeyboard(takesKeys);
  useKeySound();
  useEffect(() => {
    if (!takesKeys) presses.cancel();
  }, [presses, takesKeys]);

  return (
    <>
      <MainContent covered={hasOverlay} style={[styles.safeArea, insets]}>
        <CalculatorPanes />
      </MainContent>
      {/* Under a shape's form, the tape's sheet would take the Back that is meant for the form. */}
      {isFocused && <CalculatorOverlay />}
      <EditorPreloader />
    </>
  );
}

const styles = StyleSheet.create({ safeArea: { position: 'absolute' } });
