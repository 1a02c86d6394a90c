import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDoubleTapShield } from './DoubleTapShield';
import { useDialogFocus } from './use-dialog-focus';

type Props = ViewProps & { title: string; onDismiss: () => void };

/** The content of a sheet or dialog, with the role and name that Paper's Modal does not give it. */
export function DialogContainer({ title, onDismiss, style, ...props }: Props): ReactNode {
  const dialog = useRef<View>(null);
  useDialogFocus(dialog, onDismiss);
  useDoubleTapShield();
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      style={[styles.dialog, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dialog: { outlineStyle: 'solid', outlineWidth: 0 } });
