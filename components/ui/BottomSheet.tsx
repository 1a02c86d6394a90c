import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native-paper';
import { CORNER, GAP, WIDEST_PAGE } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { DialogRegion } from './DialogRegion';
import { AboveKeyboard } from './AboveKeyboard';
import { useRoomAboveKeyboard } from './use-room-above-keyboard';

type Props = PropsWithChildren<{ title: string; onDismiss: () => void }>;

/** A sheet that is open while it is rendered. It has no closing animation to swallow a press. */
export function BottomSheet({ title, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { height, insets, onLayout } = useRoomAboveKeyboard();
  const fit = {
    maxHeight: height - insets.top - GAP.small,
    paddingBottom: GAP.medium + insets.bottom,
  };
  return (
    <AboveKeyboard onLayout={onLayout}>
      <Modal
        visible
        testID="sheet"
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <DialogRegion title={title} onDismiss={onDismiss} style={[styles.panel, fit]}>
          {children}
        </DialogRegion>
      </Modal>
    </AboveKeyboard>
  );
}

const corners = { borderTopLeftRadius: CORNER.panel, borderTopRightRadius: CORNER.panel };

const useStyles = colouredStyles((colours) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { ...corners, width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' },
  panel: { ...corners, backgroundColor: colours.sheet, overflow: 'hidden' },
}));
