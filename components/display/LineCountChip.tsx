import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { DISPLAY_COLORS, FONT_FAMILY, SPACE } from '@/constants/tokens';
import { useTranslation } from '@/context/translation';
import { textWidth } from '@/lib/layout/fit-text';

const FONT_SIZE = 14;
const ICON_SIZE = 16;

export function lineCountChipWidth(count: number): number {
  return ICON_SIZE + textWidth(String(count), FONT_SIZE) + SPACE.lg;
}

/** Counts the calculation's lines, at the start of the expression's first row. */
export const LineCountChip = memo(function LineCountChip({
  count,
  height,
}: {
  count: number;
  height: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      testID="open-tape"
      role="img"
      aria-label={t('tape.lines', { count })}
      style={[styles.chip, { width: lineCountChipWidth(count), height }]}
    >
      <Icon name="list-outline" color={DISPLAY_COLORS.text} size={ICON_SIZE} />
      <Text allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: SPACE.sm,
    backgroundColor: DISPLAY_COLORS.tile,
  },
  count: { fontFamily: FONT_FAMILY.bold, fontSize: FONT_SIZE, color: DISPLAY_COLORS.text },
});
