import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FittedLine } from '@/components/ui/FittedLine';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { CORNER, DISPLAY_COLOURS, GAP } from '@/constants/tokens';
import { useWording } from '@/context/wording';
import type { Amount } from '@/lib/engine/arithmetic';
import { equalitySign } from '@/lib/engine/numerals';
import type { Formula } from '@/lib/geometry/shapes';
import { localNumeral } from '@/lib/numbers/localise';

type Props = { formula: Formula; result: Amount | null; width: number; compact: boolean };

/** The formula in use and its live result. */
export function FormAnswer({ formula: { written }, result, width, compact }: Props): ReactNode {
  const { t, language } = useWording();
  const name = typeof written === 'string' ? written : t(`form.${written.name}`);
  const answer = result && localNumeral(result, language);
  const padding = compact ? GAP.medium : GAP.wide;
  useAnnouncement(answer);
  return (
    <GradientPanel
      style={[styles.panel, compact && styles.compact, { width, paddingHorizontal: padding }]}
    >
      <FittedLine
        testID="form-formula"
        text={result ? `${name} ${equalitySign(result)}` : name}
        weight="medium"
        colour={DISPLAY_COLOURS.quietInk}
        width={width - 2 * padding}
        size={compact ? 14 : 19}
      />
      <FittedLine
        testID="form-result"
        role={Platform.OS === 'web' ? 'status' : undefined}
        text={answer ?? '—'}
        colour={answer ? DISPLAY_COLOURS.ink : DISPLAY_COLOURS.quietInk}
        width={width - 2 * padding}
        size={compact ? 22 : 38}
        style={compact ? styles.compactAnswer : styles.answer}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { height: 100, alignItems: 'flex-end', justifyContent: 'center' },
  compact: { height: 56, borderRadius: CORNER.control },
  answer: { lineHeight: 48 },
  compactAnswer: { lineHeight: 28 },
});
