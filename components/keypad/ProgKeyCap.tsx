import type { ReactNode } from 'react';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { NEUTRAL } from '@/constants/key-colors';
import { themedStyles, useThemeScheme } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { progKeyColors } from '@/lib/keypad/key-colors';
import { LEGEND_MARGINS, progKeyLegend } from '@/lib/keypad/key-legends';
import type { KeyType, ProgKey } from '@/lib/keypad/prog-keys';
import { type CapProps, KeyCap } from './KeyCap';

const TITLE_SIZES: Record<KeyType, number> = { empty: 20, number: 17, function: 22, mem: 17 };
const DETAIL_SIZE = 12;
const REGULAR_HEIGHT = 54;

/** A programmable key, as the calculator and both editors draw it. */
export function ProgKeyCap({ progKey, ...cap }: CapProps & { progKey: ProgKey }): ReactNode {
  const styles = useStyles();
  const { language } = useTranslation();
  const { background, text: color } = progKeyColors(progKey, useThemeScheme());
  const { name, number } = progKeyLegend(progKey, language, cap.size.width);
  const isEmpty = progKey.type === 'empty';
  const scale = Math.sqrt(cap.size.height / REGULAR_HEIGHT);
  const titleSize = TITLE_SIZES[progKey.type] * scale;
  const width = cap.size.width - LEGEND_MARGINS;
  // A faint outline would vanish on a colour, and leave a key that looks like addition.
  const outline = progKey.colorIndex !== NEUTRAL && { borderWidth: 2, borderColor: color };
  return (
    <KeyCap {...cap} background={background} style={isEmpty && [styles.dashed, outline]}>
      {name !== null && (
        <AutoFitText
          text={name}
          color={color}
          width={width}
          weight={isEmpty ? 'medium' : 'bold'}
          size={titleSize}
        />
      )}
      {number !== null && (
        <AutoFitText
          text={number}
          color={color}
          width={width}
          weight={name === null ? 'bold' : 'medium'}
          size={name === null ? titleSize : DETAIL_SIZE * scale}
        />
      )}
    </KeyCap>
  );
}

const useStyles = themedStyles((colors) => ({
  dashed: { borderStyle: 'dashed', borderColor: colors.outline },
}));
