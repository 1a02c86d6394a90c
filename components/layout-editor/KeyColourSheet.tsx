import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BaseKeyCap } from '@/components/keypad/BaseKeyCap';
import { ColourSwatches } from '@/components/keypad/ColourSwatches';
import { PREVIEW_SIZE } from '@/components/keypad/KeyCap';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormScroller } from '@/components/ui/FormScroller';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { TextButton } from '@/components/ui/TextButton';
import type { ColourIndex } from '@/constants/key-colours';
import { useWording } from '@/context/wording';
import { baseKeyName } from '@/lib/keypad/key-legends';
import type { Placement } from '@/lib/keypad/placements';

type Props = {
  placement: Placement;
  onChoose: (colour: ColourIndex) => void;
  /** Starts a swap that needs no dragging. */
  onSwap: () => void;
  onDismiss: () => void;
};

export function KeyColourSheet({ placement, onChoose, onSwap, onDismiss }: Props): ReactNode {
  const { t } = useWording();
  const title = t('layout.keyTitle', { key: baseKeyName(placement.keyId, t) });
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <FormScroller>
        <SheetHeading title={title}>
          <View aria-hidden style={PREVIEW_SIZE}>
            <BaseKeyCap placement={placement} size={PREVIEW_SIZE} />
          </View>
        </SheetHeading>
        <ColourSwatches chosen={placement.colorIndex} onChoose={onChoose} />
        <TextButton look="tinted" label={t('layout.swap')} testID="swap-key" onPress={onSwap} />
      </FormScroller>
    </BottomSheet>
  );
}
