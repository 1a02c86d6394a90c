import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ShapeIcon } from '@/components/ui/ShapeIcon';
import { Tappable } from '@/components/ui/Tappable';
import { SHAPE_IDS } from '@/constants/shape-drawings';
import { CORNER, TOUCH_SIZE } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { colouredStyles, useColours } from '@/context/appearance';
import { useWording } from '@/context/wording';
import { shapeTilePitch } from '@/lib/layout/calculator-layout';
import { isInputBlocked } from '@/lib/store/state';
import { useMouseScrolling } from './use-mouse-scrolling';

type Props = { width: number; gap: number; bleed: number };

export function ShapeRow({ width, gap, bleed }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { accent } = useColours();
  const scroller = useMouseScrolling();
  const isBlocked = useAppState(isInputBlocked);
  const tile = {
    width: shapeTilePitch(width + bleed, gap, SHAPE_IDS.length) - gap,
    margin: gap / 2,
  };
  return (
    <ScrollView
      ref={scroller}
      testID="shapes"
      horizontal
      scrollEnabled={!isBlocked}
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { width: width + 2 * bleed }, isBlocked && styles.dimmed]}
      contentContainerStyle={{ paddingHorizontal: bleed }}
    >
      {SHAPE_IDS.map((id) => (
        <Tappable
          key={id}
          testID={`shape-${id}`}
          aria-label={t(`shape.${id}`)}
          disabled={isBlocked}
          // Unlike `push`, this opens one form for a double tap.
          onPress={() => router.navigate(`/shape/${id}`)}
          style={[styles.tile, tile]}
        >
          <ShapeIcon name={id} color={accent} size={26} aria-hidden />
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = colouredStyles((colours) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  dimmed: { opacity: 0.4 },
  tile: {
    height: TOUCH_SIZE,
    borderRadius: CORNER.control,
    backgroundColor: colours.sheet,
    borderColor: colours.hairline,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
