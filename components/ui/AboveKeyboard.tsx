import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { PaperTheme } from './PaperTheme';

/** The ground of every page, sheet and dialog: it fills the window above the on-screen keyboard. */
export function AboveKeyboard({
  children,
  onLayout,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>): ReactNode {
  return (
    // Android too needs the padding: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.room} onLayout={onLayout}>
        <PaperTheme>{children}</PaperTheme>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
