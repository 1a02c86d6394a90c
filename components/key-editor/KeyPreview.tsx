import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyCap, PREVIEW_SIZE } from '@/components/keypad/KeyCap';
import { ProgKeyCap } from '@/components/keypad/ProgKeyCap';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { type ColorIndex, KEY_COLORS, NEUTRAL } from '@/constants/key-colors';
import { useThemeColors, useThemeScheme } from '@/context/theme';
import type { ProgKey } from '@/lib/keypad/prog-keys';

type Props = {
  /** Null for a Number key that has no valid value yet. */
  progKey: ProgKey | null;
  colorIndex: ColorIndex;
};

/** The key being edited, as it will look. */
export function KeyPreview({ progKey, colorIndex }: Props): ReactNode {
  const { background, text } = KEY_COLORS[colorIndex][useThemeScheme()];
  const { textSecondary } = useThemeColors();
  const cap = { testID: 'editor-preview', size: PREVIEW_SIZE };
  return (
    <View aria-hidden style={PREVIEW_SIZE}>
      {progKey ? (
        <ProgKeyCap {...cap} progKey={progKey} />
      ) : (
        <KeyCap {...cap} background={background}>
          <AutoFitText
            text="123"
            color={colorIndex === NEUTRAL ? textSecondary : text}
            width={PREVIEW_SIZE.width}
            size={17}
          />
        </KeyCap>
      )}
    </View>
  );
}
