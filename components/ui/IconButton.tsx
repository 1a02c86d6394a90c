import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorPair } from '@/constants/key-colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useThemeColors } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { PressableOpacity } from './PressableOpacity';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  onTouchStart?: () => void;
  testID: string;
  colors?: ColorPair;
};

/** A square button with an icon. */
export function IconButton({ icon, label, colors, ...props }: Props): ReactNode {
  const theme = useThemeColors();
  const { background, text } = colors ?? { background: theme.primaryContainer, text: theme.text };
  return (
    <PressableOpacity
      {...props}
      aria-label={label}
      style={[styles.button, { backgroundColor: background }]}
    >
      <Icon name={icon} color={text} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
