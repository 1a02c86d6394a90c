import { Fragment, memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { FONT_FAMILY, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import type { Step } from '@/lib/engine/calculation';
import { OPERATOR_SIGNS } from '@/lib/engine/expression';
import {
  type RowContent,
  TAPE_FONT_SIZES,
  TAPE_OPERATOR_WIDTH,
  type TapeSpace,
} from '@/lib/layout/tape-rows';
import { NumberButton } from './NumberButton';

type Props = {
  row: RowContent;
  height: number;
  steps: Step[];
  space: TapeSpace;
  onEdit: (stepIndex: number) => void;
};

const LINE_NUMBER_WIDTH = 36;

/** The width that the line number and the far margin take. */
export const TAPE_ROW_INSETS = LINE_NUMBER_WIDTH + SPACE.md;

export const TapeListRow = memo(function TapeListRow({
  row,
  height,
  steps,
  space,
  onEdit,
}: Props): ReactNode {
  const styles = useStyles();
  const { lineNumber, startsLine, start, end, amount } = row;
  return (
    <View style={[styles.row, { height }, startsLine && lineNumber > 1 && styles.divided]}>
      <Text aria-hidden allowFontScaling={false} style={styles.lineNumber}>
        {startsLine && lineNumber}
      </Text>
      {steps.slice(start, end).map((step, offset) => (
        <Fragment key={offset}>
          <Text
            aria-hidden
            allowFontScaling={false}
            style={[styles.operator, startsLine && offset === 0 && styles.lineOperator]}
          >
            {step.operator && OPERATOR_SIGNS[step.operator]}
          </Text>
          <NumberButton
            testID={`tape-number-${start + offset}`}
            step={step}
            lineNumber={lineNumber}
            space={space}
            onPress={() => onEdit(start + offset)}
          />
        </Fragment>
      ))}
      {amount !== null && (
        <Text
          allowFontScaling={false}
          style={[styles.amount, { fontSize: TAPE_FONT_SIZES.amount * space.fontScale }]}
        >
          {amount}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.md,
  },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  lineNumber: {
    width: LINE_NUMBER_WIDTH,
    textAlign: 'center',
    fontFamily: FONT_FAMILY.medium,
    fontSize: 12,
    color: colors.textSecondary,
  },
  operator: {
    width: TAPE_OPERATOR_WIDTH,
    textAlign: 'center',
    fontFamily: FONT_FAMILY.bold,
    fontSize: 18,
    color: colors.text,
  },
  lineOperator: { textAlign: 'left', color: colors.primary },
  amount: {
    marginLeft: 'auto',
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    color: colors.textSecondary,
  },
}));
