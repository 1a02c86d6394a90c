import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { CORNER, GAP, TYPEFACE } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { fittingSize } from '@/lib/layout/fit-text';
import { useTextRoom } from './use-text-room';

type Props<Choice> = {
  name: string;
  choices: readonly Choice[];
  chosen: Choice;
  labelOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
  testIDPrefix: string;
  /** How far the control stands in from the page's margin on each side. */
  indent?: number;
};

/** One choice among a few, on Paper's segmented buttons, with labels sized to be whole. */
export function Segments<Choice extends string>({
  name,
  choices,
  chosen,
  labelOf,
  onChoose,
  testIDPrefix,
  indent = 0,
}: Props<Choice>): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { contentWidth, textScale } = useTextRoom();
  const labelWidth = (contentWidth - 2 * indent) / choices.length - GAP.small;
  const size = Math.min(
    ...choices.map((choice) => fittingSize(labelOf(choice), labelWidth, 14 * textScale)),
  );
  const buttons = choices.map((choice) => ({
    value: choice,
    label: labelOf(choice),
    // Paper's checked state does not reach a browser's screen reader.
    accessibilityLabel:
      Platform.OS === 'web' && choice === chosen
        ? t('common.selected', { name: labelOf(choice) })
        : undefined,
    testID: `${testIDPrefix}-${choice}`,
    style: styles.segment,
    labelStyle: [styles.label, { fontSize: size / textScale, maxWidth: labelWidth }],
    labelMaxFontSizeMultiplier: Math.max(1, textScale),
  }));
  return (
    <View role="group" aria-label={name}>
      <SegmentedButtons
        value={chosen}
        onValueChange={onChoose}
        buttons={buttons}
        style={styles.row}
      />
    </View>
  );
}

const useStyles = colouredStyles((colours) => ({
  row: { borderRadius: CORNER.control, backgroundColor: colours.card },
  segment: { minWidth: 0 },
  // The margin takes back Paper's padding, and the line height brings a segment to a thumb's size.
  label: { fontFamily: TYPEFACE.bold, lineHeight: 26, marginHorizontal: -GAP.large },
}));
