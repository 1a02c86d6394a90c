import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CORNER, GAP, TOUCH_SIZE } from '@/constants/tokens';
import { colouredStyles } from '@/context/appearance';
import { Tappable } from './Tappable';
import { Words } from './Words';

const TONES = {
  filled: 'onAccent',
  tinted: 'accent',
  outlined: 'ink',
  plain: 'ink',
  danger: 'danger',
  disabled: 'quietInk',
} as const;

// Three buttons share a row on the narrowest phone, and a word must not break in the middle.
const LARGEST_LABEL_SCALE = 1.2;

type Props = {
  label: string;
  look: Exclude<keyof typeof TONES, 'disabled'>;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
};

/** Unlike Paper's button, it wraps a long label instead of cutting it off. */
export function TextButton({ label, look, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const shown = props.disabled ? 'disabled' : look;
  return (
    <Tappable {...props} style={[styles.button, styles[shown], style]}>
      <Words
        kind="strong"
        tone={TONES[shown]}
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Words>
    </Tappable>
  );
}

const useStyles = colouredStyles((colours) => ({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GAP.medium,
    borderRadius: CORNER.control,
  },
  label: { textAlign: 'center' },
  filled: { backgroundColor: colours.accent },
  tinted: { backgroundColor: colours.accentTint },
  outlined: { borderWidth: 1, borderColor: colours.outline },
  plain: { paddingHorizontal: GAP.tiny },
  danger: { paddingHorizontal: GAP.tiny },
  disabled: { backgroundColor: colours.disabled },
}));
