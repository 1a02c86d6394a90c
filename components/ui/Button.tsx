import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useThemeColors } from '@/context/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableOpacity } from './PressableOpacity';

const VARIANT_TEXT = {
  filled: 'onPrimary',
  tinted: 'primary',
  outlined: 'text',
  plain: 'text',
  danger: 'danger',
} as const;

// Three buttons share a row on the narrowest phone, and a word must not break in the middle.
const MAX_LABEL_SCALE = 1.2;

type Props = {
  label: string;
  variant: keyof typeof VARIANT_TEXT;
  onPress: () => void;
  icon?: IconName;
  'aria-label'?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
};

/** Unlike Paper's button, it wraps a long label instead of cutting it off. */
export function Button({ label, variant, icon, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const color = props.disabled ? 'textSecondary' : VARIANT_TEXT[variant];
  return (
    <PressableOpacity
      {...props}
      style={[
        styles.button,
        styles[variant],
        props.disabled && (variant === 'filled' ? styles.disabled : styles.faded),
        style,
      ]}
    >
      {icon && <Icon name={icon} color={colors[color]} size={18} />}
      <AppText
        variant="strong"
        color={color}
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: { paddingHorizontal: SPACE.xs },
  danger: { paddingHorizontal: SPACE.xs },
  disabled: { backgroundColor: colors.disabled },
  faded: { opacity: 0.6 },
}));
