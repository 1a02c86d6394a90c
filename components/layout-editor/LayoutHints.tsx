import type { ReactNode } from 'react';
import { RuledCard } from '@/components/ui/RuledCard';
import { CardRow } from '@/components/ui/CardRow';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useWording } from '@/context/wording';
import type { BaseKeyId } from '@/lib/keypad/base-keys';
import { baseKeyName } from '@/lib/keypad/key-legends';

export function LayoutHints({ swapping }: { swapping: BaseKeyId | null }): ReactNode {
  const { t } = useWording();
  useAnnouncement(swapping && t('layout.swapHint'));
  if (swapping) {
    const title = t('layout.swapTitle', { key: baseKeyName(swapping, t) });
    return (
      <RuledCard>
        <CardRow icon="swap-horizontal-outline" title={title} details={[t('layout.swapHint')]} />
      </RuledCard>
    );
  }
  return (
    <RuledCard>
      <CardRow icon="move-outline" title={t('layout.dragTitle')} details={[t('layout.dragHint')]} />
      <CardRow
        icon="color-palette-outline"
        title={t('layout.tapTitle')}
        details={[t('layout.tapHint')]}
      />
    </RuledCard>
  );
}
