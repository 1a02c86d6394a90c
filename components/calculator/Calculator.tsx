import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyEditor } from '@/components/key-editor/KeyEditor';
import { RecentSheet } from '@/components/recent/RecentSheet';
import { MainContent } from '@/components/ui/MainContent';
import { useApp, useAppState } from '@/context/app';
import { CalculatorPanes } from './CalculatorPanes';
import { PasteDialog } from './PasteDialog';
import { useHardwareKeyboard } from './use-hardware-keyboard';

/** The sound is loaded once the start is over, so that the keypad does not wait for it. */
const PRELOAD_DELAY_MS = 500;

/** The home screen, with whichever sheet or dialog is open over it. */
export function Calculator(): ReactNode {
  const { feedback } = useApp();
  const insets = useSafeAreaInsets();
  const overlay = useAppState((state) => state.overlay);
  useHardwareKeyboard(useIsFocused() && overlay === null);
  useEffect(() => {
    const idle = setTimeout(feedback.prepare, PRELOAD_DELAY_MS);
    return () => clearTimeout(idle);
  }, [feedback]);

  return (
    <>
      <MainContent covered={overlay !== null} style={[styles.safeArea, insets]}>
        <CalculatorPanes />
      </MainContent>
      {overlay?.kind === 'keyEditor' && (
        <KeyEditor key={overlay.progKey.slot} original={overlay.progKey} />
      )}
      {overlay?.kind === 'recentResults' && <RecentSheet />}
      {overlay?.kind === 'pasteDialog' && (
        <PasteDialog decimal={overlay.asDecimal} thousands={overlay.asThousands} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ safeArea: { position: 'absolute' } });
