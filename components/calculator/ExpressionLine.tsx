import { memo, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { CORNER, DISPLAY_COLOURS, TYPEFACE } from '@/constants/tokens';
import { useApp, useAppState } from '@/context/app';
import { useWording } from '@/context/wording';
import type { Link } from '@/lib/engine/chain';
import { type Piece, writeExpression, writeLinks } from '@/lib/engine/expression';
import { LINE_SPACING } from '@/lib/layout/display-layout';
import { localisePiece } from '@/lib/numbers/localise';

type Sized = { size: number };

/** Operands are drawn in runs, so that a key redraws only the end of a long calculation. */
const RUN_LENGTH = 10;

function Pieces({ pieces, size }: Sized & { pieces: Piece[] }): ReactNode {
  const { language } = useWording();
  return pieces.map((piece, index) => {
    const isText = typeof piece === 'string';
    return (
      <Text
        key={index}
        allowFontScaling={false}
        style={[styles.text, !isText && styles.label, { fontSize: isText ? size : size * 0.85 }]}
      >
        {localisePiece(piece, language)}
      </Text>
    );
  });
}

const Run = memo(function Run({
  last,
  index,
  size,
}: Sized & { last: Link; index: number }): ReactNode {
  return <Pieces pieces={writeLinks(last, index * RUN_LENGTH)} size={size} />;
});

const Runs = memo(function Runs({ last, size }: Sized & { last: Link }): ReactNode {
  const ends = [last];
  for (let link = last.joint?.left; link; link = link.joint?.left) {
    if (link.count % RUN_LENGTH === 0) ends.push(link);
  }
  return ends
    .reverse()
    .map((end, index) => <Run key={index} last={end} index={index} size={size} />);
});

function WrittenCalculation({ size }: Sized): ReactNode {
  const { brackets, settled, tail } = writeExpression(useAppState((state) => state.calculation));
  return (
    <>
      {brackets > 0 && <Pieces pieces={['('.repeat(brackets)]} size={size} />}
      {settled && <Runs last={settled} size={size} />}
      <Pieces pieces={tail} size={size} />
    </>
  );
}

/** The whole calculation. The scroller is mirrored, so that it rests at the end as the line grows. */
export function ExpressionLine({ size }: Sized): ReactNode {
  const { store } = useApp();
  const { t } = useWording();
  const scroller = useRef<ScrollView>(null);
  const isScrolledBack = useRef(false);
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (isScrolledBack.current && state.calculation !== previous.calculation) {
          scroller.current?.scrollTo({ x: 0, animated: false });
        }
      }),
    [store],
  );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={t('display.expression')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        isScrolledBack.current = nativeEvent.contentOffset.x > 0;
      }}
      style={[styles.scroller, { height: Math.ceil(size * LINE_SPACING) + 2 }]}
    >
      <View testID="expression" style={styles.line}>
        <WrittenCalculation size={size} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, transform: [{ scaleX: -1 }] },
  line: { flexDirection: 'row', alignItems: 'center', transform: [{ scaleX: -1 }] },
  text: {
    fontFamily: TYPEFACE.medium,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    color: DISPLAY_COLOURS.quietInk,
  },
  label: {
    paddingHorizontal: 7,
    borderRadius: CORNER.chip,
    overflow: 'hidden',
    color: DISPLAY_COLOURS.ink,
    backgroundColor: DISPLAY_COLOURS.tile,
  },
});
