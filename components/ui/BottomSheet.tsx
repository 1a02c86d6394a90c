import type { PropsWithChildren, ReactNode } from 'react';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { AppModal } from './AppModal';
import { useKeyboardSafeArea } from './use-keyboard-safe-area';

type Props = PropsWithChildren<{
  title: string;
  onDismiss: () => void;
  /** Without it, the sheet is as high as its content. */
  height?: number;
}>;

export function BottomSheet({ height, ...modal }: Props): ReactNode {
  const styles = useStyles();
  const { height: available, insets, onLayout } = useKeyboardSafeArea();
  const fit = {
    height: height && height + insets.bottom,
    maxHeight: available - insets.top - SPACE.sm,
    paddingBottom: SPACE.md + insets.bottom,
  };
  return (
    <AppModal
      {...modal}
      testID="sheet"
      onLayout={onLayout}
      style={styles.modal}
      contentContainerStyle={styles.surface}
      panelStyle={[styles.panel, fit]}
    />
  );
}

const corners = { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel };

const useStyles = themedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: { ...corners, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  panel: { ...corners, backgroundColor: colors.surface, overflow: 'hidden' },
}));
