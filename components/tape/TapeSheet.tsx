import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { CloseButton } from '@/components/ui/CloseButton';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { useSafeAreaSize } from '@/components/ui/use-safe-area-size';
import { useTextLayout } from '@/components/ui/use-text-layout';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import { lastValid } from '@/lib/engine/calculation';
import { TapeFooter } from './TapeFooter';
import { TapeList } from './TapeList';

/** The gaps above the sheet, around its content and above the list. */
const MARGINS = SPACE.sm + SPACE.lg + 2 * SPACE.md;

export function TapeSheet({ scrollOffset }: { scrollOffset?: number }): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const steps = useAppState((state) => lastValid(state.calculation).steps);
  const screen = useSafeAreaSize();
  const { fontScale } = useTextLayout();
  const isSideways = screen.width > 1.5 * screen.height;
  const footerHeight = (isSideways ? 1 : 2) * (MIN_TOUCH_SIZE + SPACE.sm);
  const headerHeight = MIN_TOUCH_SIZE * Math.max(1, fontScale);
  return (
    <BottomSheet title={t('tape.title')} onDismiss={actions.closeOverlay}>
      <View style={styles.content}>
        <SheetHeader title={t('tape.title')} hint={t('tape.hint')}>
          <CloseButton onPress={actions.closeOverlay} />
        </SheetHeader>
        <TapeList
          steps={steps}
          scrollOffset={scrollOffset}
          maxHeight={screen.height - MARGINS - headerHeight - footerHeight}
        />
        <TapeFooter steps={steps} inOneRow={isSideways} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, padding: SPACE.lg, paddingBottom: 0 },
});
