import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Modal, type ModalProps } from 'react-native-paper';
import { useTranslation } from '@/context/translation';
import { useDoubleTapShield } from './DoubleTapShield';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { PaperThemeProvider } from './PaperThemeProvider';
import { useDialogFocus } from './use-dialog-focus';

type Props = PropsWithChildren<
  Pick<ModalProps, 'style' | 'contentContainerStyle'> & Pick<ViewProps, 'onLayout'>
> & {
  title: string;
  testID: string;
  onDismiss: () => void;
  panelStyle: ViewProps['style'];
};

/**
 * Paper's Modal, with what it lacks: keyboard avoidance, a dialog's role and name, and a translated
 * backdrop. It is open while it is rendered, and has no closing animation to swallow a press.
 */
export function AppModal({ title, panelStyle, onLayout, children, ...modal }: Props): ReactNode {
  const { t } = useTranslation();
  const panel = useRef<View>(null);
  useDialogFocus(panel, modal.onDismiss);
  useDoubleTapShield();
  return (
    <KeyboardAvoidingContainer onLayout={onLayout}>
      <PaperThemeProvider>
        <Modal {...modal} visible overlayAccessibilityLabel={t('common.close')}>
          <View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={title}
            tabIndex={-1}
            style={[styles.panel, panelStyle]}
          >
            {children}
          </View>
        </Modal>
      </PaperThemeProvider>
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({ panel: { outlineStyle: 'solid', outlineWidth: 0 } });
