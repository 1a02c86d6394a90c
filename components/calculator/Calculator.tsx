import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MainContent } from '@/components/ui/MainContent';
import { useApp, useAppState } from '@/context/app';
import { CalculatorOverlay } from './CalculatorOverlay';
import { CalculatorPanes } from './CalculatorPanes';
import { useHardwareKeyboard } from './use-hardware-keyboard';
import { useKeySound } from './use-key-sound';

/** The home screen, with whichever sheet or dialog is open over it. */
export function Calculator(): ReactNode {
  const { presses } = useApp();
  const insets = useSafeAreaInsets();
  const overlay = useAppState((state) => state.overlay);
  const isFocused = useIsFocused();
  const takesKeys = isFocused && overlay === null;
  useHardwareKeyboard(takesKeys);
  useKeySound();
  useEffect(() => {
    if (!takesKeys) presses.cancel();
  }, [presses, takesKeys]);

  return (
    <>
      <MainContent covered={overlay !== null} style={[styles.safeArea, insets]}>
        <CalculatorPanes />
      </MainContent>
      {/* Under a shape's form, the tape's sheet would take the Back that is meant for the form. */}
      {isFocused && overlay && <CalculatorOverlay overlay={overlay} />}
    </>
  );
}

const styles = StyleSheet.create({ safeArea: { position: 'absolute' } });
