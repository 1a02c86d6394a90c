import type { ReactNode } from 'react';
import { GroupedList } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useTranslation } from '@/context/translation';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { baseKeyName } from '@/lib/keypad/key-legends';

export function LayoutHints({ swapping }: { swapping: BaseKeyId | null }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(swapping && t('layout.swapHint'));
  if (swapping) {
    const title = t('layout.swapTitle', { key: baseKeyName(swapping, t) });
    return (
      <GroupedList>
        <ListRow icon="swap-horizontal-outline" title={title} details={[t('layout.swapHint')]} />
      </GroupedList>
    );
  }
  return (
    <GroupedList>
      <ListRow icon="move-outline" title={t('layout.dragTitle')} details={[t('layout.dragHint')]} />
      <ListRow
        icon="color-palette-outline"
        title={t('layout.tapTitle')}
        details={[t('layout.tapHint')]}
      />
    </GroupedList>
  );
}
