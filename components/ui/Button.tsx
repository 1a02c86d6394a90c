import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';

const VARIANT_TEXT = {
  filled: 'onPrimary',
  tinted: 'primary',
  outlined: 'text',
  plain: 'text',
  danger: 'danger',
  disabled: 'textSecondary',
} as const;

// Three buttons share a row on the narrowest phone, and a word must not break in the middle.
const MAX_LABEL_SCALE = 1.2;

type Props = {
  label: string;
  variant: Exclude<keyof typeof VARIANT_TEXT, 'disabled'>;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
};

/** Unlike Paper's button, it wraps a long label instead of cutting it off. */
export function Button({ label, variant, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const shown = props.disabled ? 'disabled' : variant;
  return (
    <PressableOpacity {...props} style={[styles.button, styles[shown], style]}>
      <AppText
        variant="strong"
        color={VARIANT_TEXT[shown]}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: 'center' },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: { paddingHorizontal: SPACE.xs },
  danger: { paddingHorizontal: SPACE.xs },
  disabled: { backgroundColor: colors.disabled },
}));
