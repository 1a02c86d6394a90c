import type { ReactNode } from 'react';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { SPACE } from '@/constants/tokens';
import { useThemeScheme } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { progKeyColors } from '@/lib/keypad/key-colors';
import { progKeyLegend } from '@/lib/keypad/key-legends';
import type { KeyType, ProgKey } from '@/lib/keypad/prog-keys';
import { type CapProps, KeyCap } from './KeyCap';

const TITLE_SIZES: Record<KeyType, number> = { empty: 24, number: 17, function: 22, mem: 17 };
const USUAL_HEIGHT = 54;

/** A programmable key as the calculator and the Key Editor's preview both draw it. */
export function ProgKeyCap({ progKey, ...cap }: CapProps & { progKey: ProgKey }): ReactNode {
  const { background, text } = progKeyColors(progKey, useThemeScheme());
  const { title, detail } = progKeyLegend(progKey, useTranslation().language);
  const isEmpty = progKey.type === 'empty';
  const scale = Math.sqrt(cap.size.height / USUAL_HEIGHT);
  const width = cap.size.width - SPACE.sm;
  const line = { color: text, width, style: { maxWidth: width } };
  return (
    <KeyCap {...cap} background={background} dashed={isEmpty}>
      <AutoFitText
        {...line}
        text={title}
        weight={isEmpty ? 'medium' : 'bold'}
        size={TITLE_SIZES[progKey.type] * scale}
        minSize={11}
      />
      {detail ? (
        <AutoFitText {...line} text={detail} weight="medium" size={12 * scale} minSize={10} />
      ) : null}
    </KeyCap>
  );
}
