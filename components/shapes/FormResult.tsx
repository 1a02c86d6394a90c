import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AutoFitText } from '@/components/ui/AutoFitText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { DISPLAY_COLORS, RADIUS, SPACE } from '@/constants/tokens';
import { useTranslation } from '@/context/translation';
import type { Amount } from '@/lib/engine/arithmetic';
import { equalitySign } from '@/lib/engine/format';
import type { Formula } from '@/lib/geometry/shapes';
import { formatLocalAmount } from '@/lib/numbers/localize';

type Props = { formula: Formula; result: Amount | null; width: number; compact: boolean };

/** The formula in use and its live result. */
export function FormResult({ formula: { written }, result, width, compact }: Props): ReactNode {
  const { t, language } = useTranslation();
  const name = typeof written === 'string' ? written : t(`form.${written.name}`);
  const answer = result && formatLocalAmount(result, language);
  const padding = compact ? SPACE.md : SPACE.xl;
  useAnnouncement(answer);
  return (
    <GradientPanel
      style={[styles.panel, compact && styles.compact, { width, paddingHorizontal: padding }]}
    >
      <AutoFitText
        testID="form-formula"
        text={result ? `${name} ${equalitySign(result)}` : name}
        weight="medium"
        color={DISPLAY_COLORS.textSecondary}
        width={width - 2 * padding}
        size={compact ? 14 : 19}
      />
      <AutoFitText
        testID="form-result"
        role="status"
        text={answer ?? '—'}
        color={answer ? DISPLAY_COLORS.text : DISPLAY_COLORS.textSecondary}
        width={width - 2 * padding}
        size={compact ? 22 : 38}
        style={compact ? styles.compactAnswer : styles.answer}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { height: 100, alignItems: 'flex-end', justifyContent: 'center' },
  compact: { height: 56, borderRadius: RADIUS.control },
  answer: { lineHeight: 48 },
  compactAnswer: { lineHeight: 28 },
});
