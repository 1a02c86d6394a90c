import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BaseKeyCap } from '@/components/keypad/BaseKeyCap';
import { ColorSwatches } from '@/components/keypad/ColorSwatches';
import { PREVIEW_SIZE } from '@/components/keypad/KeyCap';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { SheetHeader } from '@/components/ui/SheetHeader';
import type { ColorIndex } from '@/constants/key-colors';
import { useTranslation } from '@/context/translation';
import { baseKeyName } from '@/lib/keypad/key-legends';
import type { Placement } from '@/lib/keypad/placements';

type Props = {
  placement: Placement;
  onChange: (color: ColorIndex) => void;
  /** Starts a swap that needs no dragging. */
  onSwap: () => void;
  onDismiss: () => void;
};

export function KeyColorSheet({ placement, onChange, onSwap, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('layout.keyTitle', { key: baseKeyName(placement.keyId, t) });
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <FormScrollView>
        <SheetHeader title={title}>
          <View aria-hidden style={PREVIEW_SIZE}>
            <BaseKeyCap placement={placement} size={PREVIEW_SIZE} />
          </View>
        </SheetHeader>
        <ColorSwatches value={placement.colorIndex} onChange={onChange} />
        <Button variant="tinted" label={t('layout.swap')} testID="swap-key" onPress={onSwap} />
      </FormScrollView>
    </BottomSheet>
  );
}
