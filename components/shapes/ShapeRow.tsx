import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { ShapeIcon } from '@/components/ui/ShapeIcon';
import { SHAPE_IDS } from '@/constants/shape-drawings';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { themedStyles, useThemeColors } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import { shapeTilePitch } from '@/lib/layout/calculator-layout';
import { isInputBlocked } from '@/lib/store/state';
import { useMouseScrolling } from './use-mouse-scrolling';

type Props = { width: number; gap: number; bleed: number };

export function ShapeRow({ width, gap, bleed }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { primary } = useThemeColors();
  const scrollView = useRef<ScrollView>(null);
  useMouseScrolling(scrollView);
  const isBlocked = useAppState(isInputBlocked);
  const tile = {
    width: shapeTilePitch(width + bleed, gap, SHAPE_IDS.length) - gap,
    margin: gap / 2,
  };
  return (
    <ScrollView
      ref={scrollView}
      testID="shapes"
      horizontal
      scrollEnabled={!isBlocked}
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { width: width + 2 * bleed }, isBlocked && styles.dimmed]}
      contentContainerStyle={{ paddingHorizontal: bleed }}
    >
      {SHAPE_IDS.map((id) => (
        <PressableOpacity
          key={id}
          testID={`shape-${id}`}
          aria-label={t(`shape.${id}`)}
          disabled={isBlocked}
          // Unlike `push`, this opens one form for a double tap.
          onPress={() => router.navigate(`/shape/${id}`)}
          style={[styles.tile, tile]}
        >
          <ShapeIcon name={id} color={primary} size={26} aria-hidden />
        </PressableOpacity>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  dimmed: { opacity: 0.4 },
  tile: {
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
