import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { DISPLAY_COLORS, FONT_FAMILY } from '@/constants/tokens';
import { useAppState } from '@/context/app';
import { useTranslation } from '@/context/translation';
import type { Link } from '@/lib/engine/chain';
import { type Piece, writeExpression, writeLinks } from '@/lib/engine/expression';
import { LABEL_CHIP } from '@/lib/layout/expression-width';
import { localizePiece } from '@/lib/numbers/localize';

type Sized = { size: number };

/** Operands are drawn in runs, so that a key redraws only the end of a long calculation. */
const RUN_LENGTH = 10;

function Pieces({ pieces, size }: Sized & { pieces: Piece[] }): ReactNode {
  const { language } = useTranslation();
  const chip = {
    fontSize: size * LABEL_CHIP.scale,
    paddingHorizontal: size * LABEL_CHIP.padding,
    borderRadius: size * LABEL_CHIP.padding,
  };
  return pieces.map((piece, index) => (
    <Text
      key={index}
      allowFontScaling={false}
      style={[styles.text, typeof piece === 'string' ? { fontSize: size } : [styles.label, chip]]}
    >
      {localizePiece(piece, language)}
    </Text>
  ));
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

export function WrittenCalculation({ size }: Sized): ReactNode {
  const { brackets, settled, tail } = writeExpression(useAppState((state) => state.calculation));
  return (
    <>
      {brackets > 0 && <Pieces pieces={['('.repeat(brackets)]} size={size} />}
      {settled && <Runs last={settled} size={size} />}
      <Pieces pieces={tail} size={size} />
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: FONT_FAMILY.medium,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    color: DISPLAY_COLORS.textSecondary,
  },
  label: {
    overflow: 'hidden',
    color: DISPLAY_COLORS.text,
    backgroundColor: DISPLAY_COLORS.tile,
  },
});
