import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { GroupedList } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { SPACE } from '@/constants/tokens';
import { useTranslation } from '@/context/translation';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { baseKeyName } from '@/lib/keypad/key-legends';

type Props = { swapping: BaseKeyId | null; onStopSwapping: () => void };

export function LayoutHints({ swapping, onStopSwapping }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(swapping && t('layout.swapHint'));
  return (
    <View style={styles.hints}>
      {swapping ? (
        <GroupedList>
          <ListRow
            icon="swap-horizontal-outline"
            title={t('layout.swapTitle', { key: baseKeyName(swapping, t) })}
            details={[t('layout.swapHint')]}
          />
          <Button
            variant="tinted"
            label={t('layout.stopSwap')}
            testID="swap-cancel"
            onPress={onStopSwapping}
            style={styles.button}
          />
        </GroupedList>
      ) : (
        <GroupedList>
          <ListRow
            icon="move-outline"
            title={t('layout.dragTitle')}
            details={[t('layout.dragHint')]}
          />
          <ListRow
            icon="color-palette-outline"
            title={t('layout.tapTitle')}
            details={[t('layout.tapHint')]}
          />
        </GroupedList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  button: { margin: SPACE.xs },
});
