import type { ReactNode } from 'react';
import { FittedLine } from '@/components/ui/FittedLine';
import { Glyph } from '@/components/ui/Glyph';
import { useScheme } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { isDigitKey } from '@/lib/keypad/base-keys';
import { baseKeySign } from '@/lib/keypad/key-legends';
import { baseKeyPaint } from '@/lib/keypad/key-paint';
import type { Placement } from '@/lib/keypad/placements';
import { type CapProps, KeyCap } from './KeyCap';

/** The typeface draws operators much smaller than digits. */
const OPERATOR_ENLARGEMENT = 1.25;

/** A base key as the calculator and the Layout Editor both draw it. */
export function BaseKeyCap({ placement, ...cap }: CapProps & { placement: Placement }): ReactNode {
  const { language } = useWording();
  const { fill, ink } = baseKeyPaint(placement, useScheme());
  const { keyId } = placement;
  const size = Math.round(12 + cap.size.height * 0.23);
  const scale = isDigitKey(keyId) || keyId === 'clear' ? 1 : OPERATOR_ENLARGEMENT;
  return (
    <KeyCap {...cap} fill={fill}>
      {keyId === 'back' ? (
        <Glyph name="backspace-outline" colour={ink} size={size} />
      ) : (
        <FittedLine
          text={baseKeySign(keyId, language)}
          colour={ink}
          width={cap.size.width}
          size={size * scale}
        />
      )}
    </KeyCap>
  );
}
