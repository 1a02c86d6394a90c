import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';

/** Fills the window above the on-screen keyboard. */
export function KeyboardAvoidingContainer({
  children,
  onLayout,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>): ReactNode {
  return (
    // Android too needs the padding: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.content} onLayout={onLayout}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
