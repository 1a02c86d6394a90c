import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native-paper';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { DialogContainer } from './DialogContainer';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { useKeyboardSafeArea } from './use-keyboard-safe-area';

type Props = PropsWithChildren<{ title: string; onDismiss: () => void }>;

/** A sheet that is open while it is rendered. It has no closing animation to swallow a press. */
export function BottomSheet({ title, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height, insets, onLayout } = useKeyboardSafeArea();
  const fit = {
    maxHeight: height - insets.top - SPACE.sm,
    paddingBottom: SPACE.md + insets.bottom,
  };
  return (
    <KeyboardAvoidingContainer onLayout={onLayout}>
      <Modal
        visible
        testID="sheet"
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <DialogContainer title={title} onDismiss={onDismiss} style={[styles.panel, fit]}>
          {children}
        </DialogContainer>
      </Modal>
    </KeyboardAvoidingContainer>
  );
}

const corners = { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel };

const useStyles = themedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { ...corners, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  panel: { ...corners, backgroundColor: colors.surface, overflow: 'hidden' },
}));
