import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { DISPLAY_COLORS, FONT_FAMILY, MIN_TOUCH_SIZE, SPACE } from '@/constants/tokens';

type Props = {
  label: string;
  testID: string;
  onPress: () => void;
  /** How high it is drawn. It takes touches at full size all the same. */
  height?: number;
};

/** A pill-shaped button on the display. */
export function ActionChip({ label, height = MIN_TOUCH_SIZE, ...props }: Props): ReactNode {
  return (
    <PressableOpacity {...props} style={styles.target}>
      <View style={[styles.chip, { height }]}>
        <Text allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md + 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: DISPLAY_COLORS.tile,
  },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 15, color: DISPLAY_COLORS.text },
});
