import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconBadge } from '@/components/ui/IconBadge';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SheetHint } from '@/components/ui/SheetHint';
import { useTextLayout } from '@/components/ui/use-text-layout';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { isInputBlocked } from '@/lib/store/state';
import { RecentItem } from './RecentItem';

const ITEMS_IN_VIEW = 6;

export function RecentSheet(): ReactNode {
  const styles = useStyles();
  const { actions, tape } = useApp();
  const { t } = useTranslation();
  const textLayout = useTextLayout();
  const items = useAppState((state) => state.recentResults);
  const isBlocked = useAppState(isInputBlocked);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasItems = items.length > 0;
  const hint = isBlocked ? 'recent.blocked' : 'recent.hint';

  if (isConfirmingClear) {
    return (
      <ConfirmDialog
        title={t('recent.clearTitle')}
        message={t('recent.clearBody')}
        buttons={[
          { label: t('recent.clear'), testID: 'confirm', onPress: tape.clearRecentResults },
        ]}
        onDismiss={() => setIsConfirmingClear(false)}
      />
    );
  }

  return (
    <BottomSheet title={t('recent.title')} onDismiss={actions.closeOverlay}>
      <View style={styles.content}>
        <SheetHeader title={t('recent.title')}>
          {hasItems && (
            <Button
              variant="danger"
              label={t('recent.clear')}
              testID="recent-clear"
              onPress={() => setIsConfirmingClear(true)}
            />
          )}
          <CloseButton onPress={actions.closeOverlay} />
        </SheetHeader>
        {hasItems ? (
          <FlatList
            data={items}
            initialNumToRender={ITEMS_IN_VIEW}
            windowSize={5}
            tabIndex={0}
            renderItem={({ item, index }) => (
              <RecentItem item={item} index={index} disabled={isBlocked} {...textLayout} />
            )}
            style={styles.list}
          />
        ) : (
          <IconBadge name="time-outline" />
        )}
        <SheetHint
          text={t(hasItems ? hint : 'recent.empty')}
          style={[styles.hint, !hasItems && styles.explanation]}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flexShrink: 1, gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.sm },
  // Half of the last item shows, to say that there are more.
  list: {
    maxHeight: (ITEMS_IN_VIEW - 0.5) * 63,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
  hint: { textAlign: 'center' },
  explanation: { fontSize: 15 },
}));
