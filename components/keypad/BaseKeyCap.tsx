import type { ReactNode } from 'react';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { Icon } from '@/components/ui/Icon';
import { useThemeScheme } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { isDigitKey } from '@/lib/keypad/base-keys';
import { baseKeyColors } from '@/lib/keypad/key-colors';
import { baseKeySign } from '@/lib/keypad/key-legends';
import type { Placement } from '@/lib/keypad/placements';
import { type CapProps, KeyCap } from './KeyCap';

/** The typeface draws operators much smaller than digits. */
const OPERATOR_ENLARGEMENT = 1.25;

/** A base key as the calculator and the Layout Editor both draw it. */
export function BaseKeyCap({ placement, ...cap }: CapProps & { placement: Placement }): ReactNode {
  const { language } = useTranslation();
  const { background, text } = baseKeyColors(placement, useThemeScheme());
  const { keyId } = placement;
  const size = Math.round(12 + cap.size.height * 0.23);
  const scale = isDigitKey(keyId) || keyId === 'clear' ? 1 : OPERATOR_ENLARGEMENT;
  return (
    <KeyCap {...cap} background={background}>
      {keyId === 'back' ? (
        <Icon name="backspace-outline" color={text} size={size} />
      ) : (
        <AutoFitText
          text={baseKeySign(keyId, language)}
          color={text}
          width={cap.size.width}
          size={size * scale}
        />
      )}
    </KeyCap>
  );
}
