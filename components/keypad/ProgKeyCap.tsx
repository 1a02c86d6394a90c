import type { ReactNode } from 'react';
import { FittedLine } from '@/components/ui/FittedLine';
import { GAP } from '@/constants/tokens';
import { useScheme } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { progKeyLegend } from '@/lib/keypad/key-legends';
import { progKeyPaint } from '@/lib/keypad/key-paint';
import type { KeyType, ProgKey } from '@/lib/keypad/prog-keys';
import { type CapProps, KeyCap } from './KeyCap';

const TITLE_SIZES: Record<KeyType, number> = { empty: 24, number: 17, function: 22, mem: 17 };
const USUAL_HEIGHT = 54;

/** A programmable key as the calculator and the Key Editor's preview both draw it. */
export function ProgKeyCap({ progKey, ...cap }: CapProps & { progKey: ProgKey }): ReactNode {
  const { fill, ink } = progKeyPaint(progKey, useScheme());
  const { title, detail } = progKeyLegend(progKey, useWording().language);
  const isVacant = progKey.type === 'empty';
  const scale = Math.sqrt(cap.size.height / USUAL_HEIGHT);
  const width = cap.size.width - GAP.small;
  const line = { colour: ink, width, style: { maxWidth: width } };
  return (
    <KeyCap {...cap} fill={fill} dashed={isVacant}>
      <FittedLine
        {...line}
        text={title}
        weight={isVacant ? 'medium' : 'bold'}
        size={TITLE_SIZES[progKey.type] * scale}
        smallest={11}
      />
      {detail ? (
        <FittedLine {...line} text={detail} weight="medium" size={12 * scale} smallest={10} />
      ) : null}
    </KeyCap>
  );
}
