import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { DISPLAY_COLOURS, GAP, TOUCH_SIZE, TYPEFACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useWording } from '@/context/wording';

const TILE_PAINT = { fill: DISPLAY_COLOURS.tile, ink: DISPLAY_COLOURS.ink };

function Offer({
  action,
  onPress,
}: {
  action: 'undo' | 'copy' | 'paste';
  onPress: () => void;
}): ReactNode {
  const { t } = useWording();
  return (
    <Tappable testID={action} onPress={onPress} style={styles.offer}>
      <Text allowFontScaling={false} style={styles.offerText}>
        {t(`display.${action}`)}
      </Text>
    </Tappable>
  );
}

function Offers(): ReactNode {
  const { actions, clipboard } = useApp();
  const offersClipboard = useAppState((state) => state.clipboardOffered);
  const offersUndo = useAppState((state) => state.undoable !== null);
  if (!offersClipboard) return offersUndo && <Offer action="undo" onPress={actions.undo} />;
  return (
    <>
      <Offer action="copy" onPress={clipboard.copy} />
      <Offer action="paste" onPress={clipboard.paste} />
    </>
  );
}

/** The top of the display: recent results, settings, and between them Undo or Copy and Paste. */
export function DisplayButtons({ inset }: { inset: number }): ReactNode {
  const { actions } = useApp();
  const { t } = useWording();
  return (
    <View style={[styles.row, { padding: inset }]}>
      <IconTile
        icon="time-outline"
        label={t('recent.title')}
        testID="open-recent"
        paint={TILE_PAINT}
        onPress={() => actions.openOverlay({ kind: 'recentResults' })}
      />
      <View style={styles.offers}>
        <Offers />
      </View>
      <IconTile
        icon="settings-outline"
        label={t('settings.title')}
        testID="open-settings"
        paint={TILE_PAINT}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'box-none' },
  offers: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: GAP.tiny,
    pointerEvents: 'box-none',
  },
  offer: {
    height: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GAP.large,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: DISPLAY_COLOURS.pill,
  },
  offerText: { fontFamily: TYPEFACE.bold, fontSize: 14, color: DISPLAY_COLOURS.ink },
});
