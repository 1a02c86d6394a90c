import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { DISPLAY_COLORS, SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { DisplayLayout } from '@/lib/layout/display-layout';
import { ActionChip } from './ActionChip';
import { UndoChip } from './UndoChip';

const BUTTON_COLORS = { background: DISPLAY_COLORS.tile, text: DISPLAY_COLORS.text };

function ClipboardMenu(): ReactNode {
  const { clipboard } = useApp();
  const { t } = useTranslation();
  // It closes when another screen opens.
  useFocusEffect(useCallback(() => clipboard.closeMenu, [clipboard]));
  return (
    <>
      <ActionChip testID="copy" label={t('display.copy')} onPress={clipboard.copy} />
      <ActionChip testID="paste" label={t('display.paste')} onPress={clipboard.paste} />
    </>
  );
}

/** The top of the display: recent results, settings, and between them Undo or Copy and Paste. */
export function DisplayButtons({
  layout: { compact, inset },
}: {
  layout: DisplayLayout;
}): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  const isMenuOpen = useAppState((state) => state.clipboardMenuOpen);
  return (
    <View style={[styles.row, { padding: inset }]}>
      <IconButton
        icon="time-outline"
        label={t('recent.title')}
        testID="open-recent"
        colors={BUTTON_COLORS}
        onTouchStart={() => actions.prepareOverlay({ kind: 'recentResults' })}
        onPress={() => actions.openOverlay({ kind: 'recentResults' })}
      />
      <View style={styles.chips}>{isMenuOpen ? <ClipboardMenu /> : !compact && <UndoChip />}</View>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        testID="open-settings"
        colors={BUTTON_COLORS}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'box-none' },
  chips: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
});
