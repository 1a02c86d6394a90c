import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { FONT_FAMILY, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { fitFontSize } from '@/lib/layout/fit-text';
import { useTextLayout } from './use-text-layout';

type Props<Option> = {
  accessibilityLabel: string;
  options: readonly Option[];
  value: Option;
  getLabel: (option: Option) => string;
  /** For options that are written as signs. */
  getAccessibilityLabel?: (option: Option) => string;
  fontSize?: number;
  onChange: (option: Option) => void;
  testIDPrefix: string;
  /** The extra margin on each side, which the labels cannot use. */
  indent?: number;
};

/** One choice among a few, on Paper's segmented buttons, with labels that shrink to fit. */
export function SegmentedControl<Option extends string>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  getAccessibilityLabel = getLabel,
  fontSize = 14,
  onChange,
  testIDPrefix,
  indent = 0,
}: Props<Option>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useTextLayout();
  const labelWidth = (contentWidth - 2 * indent) / options.length - SPACE.sm;
  const size = Math.min(
    ...options.map((option) => fitFontSize(getLabel(option), labelWidth, fontSize * fontScale)),
  );
  const buttons = options.map((option) => ({
    value: option,
    label: getLabel(option),
    // Paper's checked state does not reach a browser's screen reader.
    accessibilityLabel:
      Platform.OS === 'web' && option === value
        ? t('common.selected', { name: getAccessibilityLabel(option) })
        : getAccessibilityLabel(option),
    testID: `${testIDPrefix}-${option}`,
    style: styles.segment,
    labelStyle: [styles.label, { fontSize: size / fontScale, maxWidth: labelWidth }],
    labelMaxFontSizeMultiplier: Math.max(1, fontScale),
  }));
  return (
    <View role="group" aria-label={accessibilityLabel}>
      <SegmentedButtons
        value={value}
        onValueChange={onChange}
        buttons={buttons}
        style={styles.row}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderRadius: RADIUS.control, backgroundColor: colors.card },
  segment: { minWidth: 0 },
  // The margin takes back Paper's padding, and the line height brings a segment to a thumb's size.
  label: { fontFamily: FONT_FAMILY.bold, lineHeight: 26, marginHorizontal: -SPACE.lg },
}));
