import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { ShapeIcon } from '@/components/ui/ShapeIcon';
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import type { Step } from '@/lib/engine/calculation';
import {
  numberScale,
  TAPE_BUTTON_PADDING,
  TAPE_FONT_SIZES,
  type TapeSpace,
} from '@/lib/layout/tape-rows';
import { describeStep, getNumberParts } from '@/lib/tape/tape-lines';

type Props = {
  step: Step;
  lineNumber: number;
  space: TapeSpace;
  onPress: () => void;
  testID: string;
};

/** One number of the tape, with its label or its shape. */
export function NumberButton({ step, lineNumber, space, ...props }: Props): ReactNode {
  const styles = useStyles();
  const translation = useTranslation();
  const { t } = translation;
  const parts = getNumberParts(step.operand, translation);
  const scale = numberScale(parts, space);
  return (
    <PressableOpacity
      {...props}
      aria-label={`${t('tape.line', { number: lineNumber })}: ${describeStep(step, translation)}`}
      style={styles.button}
    >
      {parts.map((part, index) => {
        const fontSize = TAPE_FONT_SIZES[part.variant] * scale;
        return part.variant === 'icon' ? (
          <ShapeIcon
            key={index}
            name={part.shapeId}
            size={fontSize}
            style={styles.icon}
            aria-hidden
          />
        ) : (
          <Text key={index} allowFontScaling={false} style={[styles[part.variant], { fontSize }]}>
            {part.text}
          </Text>
        );
      })}
    </PressableOpacity>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: TAPE_BUTTON_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  strong: { fontFamily: FONT_FAMILY.bold, fontVariant: ['tabular-nums'], color: colors.text },
  detail: { fontFamily: FONT_FAMILY.medium, color: colors.textSecondary },
  icon: { color: colors.primary },
}));
