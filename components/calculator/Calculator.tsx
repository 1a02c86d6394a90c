import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyEditor } from '@/components/key-editor/KeyEditor';
import { RecentSheet } from '@/components/recent/RecentSheet';
import { Underlay } from '@/components/ui/Underlay';
import { useApp, useAppState } from '@/context/app';
import { Panes } from './Panes';
import { PasteQuestion } from './PasteQuestion';
import { useHardwareKeyboard } from './use-hardware-keyboard';

/** The sound is loaded once the start is over, so that the keypad does not wait for it. */
const SETTLED_MS = 500;

/** The home screen, with whichever sheet or dialog is open over it. */
export function Calculator(): ReactNode {
  const { feedback } = useApp();
  const insets = useSafeAreaInsets();
  const overlay = useAppState((state) => state.overlay);
  useHardwareKeyboard(useIsFocused() && overlay === null);
  useEffect(() => {
    const idle = setTimeout(feedback.prepare, SETTLED_MS);
    return () => clearTimeout(idle);
  }, [feedback]);

  return (
    <>
      <Underlay covered={overlay !== null} style={[styles.safeArea, insets]}>
        <Panes />
      </Underlay>
      {overlay?.kind === 'keyEditor' && (
        <KeyEditor key={overlay.progKey.slot} original={overlay.progKey} />
      )}
      {overlay?.kind === 'recentResults' && <RecentSheet />}
      {overlay?.kind === 'pasteQuestion' && (
        <PasteQuestion decimal={overlay.asDecimal} thousands={overlay.asThousands} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ safeArea: { position: 'absolute' } });
