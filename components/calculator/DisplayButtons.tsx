import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { DISPLAY_COLORS, FONT_FAMILY, MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';

const BUTTON_COLORS = { background: DISPLAY_COLORS.tile, text: DISPLAY_COLORS.text };

function ActionChip({
  action,
  onPress,
}: {
  action: 'undo' | 'copy' | 'paste';
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableOpacity testID={action} onPress={onPress} style={styles.chip}>
      <Text allowFontScaling={false} style={styles.chipText}>
        {t(`display.${action}`)}
      </Text>
    </PressableOpacity>
  );
}

function ActionChips(): ReactNode {
  const { actions, clipboard } = useApp();
  const offersClipboard = useAppState((state) => state.clipboardMenuOpen);
  const offersUndo = useAppState((state) => state.undoable !== null);
  if (!offersClipboard) return offersUndo && <ActionChip action="undo" onPress={actions.undo} />;
  return (
    <>
      <ActionChip action="copy" onPress={clipboard.copy} />
      <ActionChip action="paste" onPress={clipboard.paste} />
    </>
  );
}

/** The top of the display: recent results, settings, and between them Undo or Copy and Paste. */
export function DisplayButtons({ inset }: { inset: number }): ReactNode {
  const { actions } = useApp();
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { padding: inset }]}>
      <IconButton
        icon="time-outline"
        label={t('recent.title')}
        testID="open-recent"
        colors={BUTTON_COLORS}
        onPress={() => actions.openOverlay({ kind: 'recentResults' })}
      />
      <View style={styles.chips}>
        <ActionChips />
      </View>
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
  chip: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: DISPLAY_COLORS.chip,
  },
  chipText: { fontFamily: FONT_FAMILY.bold, fontSize: 14, color: DISPLAY_COLORS.text },
});
