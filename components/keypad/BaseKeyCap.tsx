import { type ReactNode, useMemo } from 'react';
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
  const { width, height } = cap.size;
  const legend = useMemo(() => {
    const size = Math.round(12 + height * 0.23);
    if (keyId === 'back') return <Glyph name="backspace-outline" colour={ink} size={size} />;
    const scale = isDigitKey(keyId) || keyId === 'clear' ? 1 : OPERATOR_ENLARGEMENT;
    return (
      <FittedLine
        text={baseKeySign(keyId, language)}
        colour={ink}
        width={width}
        size={size * scale}
      />
    );
  }, [keyId, language, ink, width, height]);
  return (
    <KeyCap {...cap} fill={fill}>
      {legend}
    </KeyCap>
  );
}
