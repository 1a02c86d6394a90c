import type { PropsWithChildren, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useApp } from '@/context/app';
import { PaperTheme } from './PaperTheme';

/** The ground of every page, sheet and dialog: it fills the window above the on-screen keyboard. */
export function KeypadCover({
  children,
  onLayout,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>): ReactNode {
  const { presses } = useApp();

  function noteTouch({ nativeEvent }: GestureResponderEvent): false {
    presses.touchedAbove({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    return false;
  }

  return (
    // Android too needs the padding: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.room} onLayout={onLayout} onStartShouldSetResponderCapture={noteTouch}>
        <PaperTheme>{children}</PaperTheme>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
